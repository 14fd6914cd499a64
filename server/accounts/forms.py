from collections.abc import Iterable
from typing import Any

from django import forms
from django.conf import settings
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth import forms as auth_forms
from django.utils.translation import gettext_lazy as _

from accounts.models import User


class SignInForm(auth_forms.AuthenticationForm):
    username = forms.EmailField(
        label=_("Email address"), widget=forms.EmailInput({"autocomplete": "username"})
    )

    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": _("That email address and password don’t match. Check both and retry."),
    }

    def clean_username(self) -> str:
        """Normalize before authentication, so that the lockout counts all spellings together."""
        return str(User.normalize_username(self.cleaned_data["username"]))


class AdminSignInForm(SignInForm, AdminAuthenticationForm):
    """Adds the normalization of SignInForm to the admin's check for an operator."""


class PasswordLinkForm(auth_forms.PasswordResetForm):
    email = forms.EmailField(
        label=_("Email address"), widget=forms.EmailInput({"autocomplete": "email"})
    )

    def get_users(self, email: str) -> Iterable[User]:
        # Django skips users without a password, such as one whose invitation has expired.
        return User.objects.filter(email=User.normalize_username(email), is_active=True)


# SetPasswordForm is generic in the type stubs only.
class NewPasswordForm(auth_forms.SetPasswordForm):  # type: ignore[type-arg]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["new_password1"].help_text = _(
            "At least 8 characters. Several unrelated words make a good password."
        )
        self.fields["new_password2"].label = _("Repeat the password")
        self.fields["new_password2"].help_text = ""

    def validate_password_for_user(self, user: User, password_field_name: str = "") -> None:
        # Django would show these errors at the confirmation field.
        super().validate_password_for_user(user, "new_password1")


class InvitationForm(forms.ModelForm[User]):
    language = forms.ChoiceField(
        choices=settings.LANGUAGES,
        help_text="The user gets an email in this language, with a link to set a password.",
    )

    def save(self, commit: bool = True) -> User:
        self.instance.set_unusable_password()
        return super().save(commit)
