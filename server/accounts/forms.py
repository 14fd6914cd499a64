from collections.abc import Iterable
from typing import Any

from django import forms
from django.conf import settings
from django.contrib.auth import forms as auth_forms
from django.contrib.auth.models import User
from django.utils.translation import gettext_lazy as _


class AccountEmailField(forms.EmailField):
    """An email address in lower case, which is the username of an invited user."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(label=_("Email address"), max_length=150, **kwargs)

    def to_python(self, value: object) -> str:
        return (super().to_python(value) or "").lower()


class SignInForm(auth_forms.AuthenticationForm):
    username = AccountEmailField(widget=forms.EmailInput({"autocomplete": "username"}))

    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": _("That email address and password don’t match. Check both and retry."),
    }


class PasswordLinkForm(auth_forms.PasswordResetForm):
    email = AccountEmailField(widget=forms.EmailInput({"autocomplete": "email"}))

    def get_users(self, email: str) -> Iterable[User]:
        # Django skips users without a password, such as one whose invitation has expired.
        return User.objects.filter(email__iexact=email, is_active=True)


# SetPasswordForm is generic in the type stubs only.
class NewPasswordForm(auth_forms.SetPasswordForm):  # type: ignore[type-arg]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["new_password1"].help_text = _(
            "At least 8 characters. Several unrelated words make a good password."
        )
        self.fields["new_password2"].label = _("Repeat the password")
        self.fields["new_password2"].help_text = ""


class InvitationForm(forms.ModelForm[User]):
    username = AccountEmailField(help_text="The user gets a link to set a password.")
    language = forms.ChoiceField(label="Language of the email", choices=settings.LANGUAGES)

    def save(self, commit: bool = True) -> User:
        self.instance.email = self.instance.username
        self.instance.set_unusable_password()
        return super().save(commit)
