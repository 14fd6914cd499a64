import logging
from functools import partial
from typing import Any

from django.contrib import admin, messages
from django.contrib.auth import admin as auth_admin
from django.db import transaction
from django.forms import ModelChoiceField, ModelForm
from django.http import HttpRequest

from accounts.forms import InvitationForm
from accounts.models import User
from accounts.services import send_invitation
from organizations.models import Membership, Team

logger = logging.getLogger(__name__)


class TeamChoiceField(ModelChoiceField[Team]):
    def label_from_instance(self, obj: Team) -> str:
        return f"{obj.organization}: {obj}"


class MembershipInline(admin.StackedInline[Membership, User]):
    model = Membership

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "team":
            teams = Team.objects.select_related("organization").order_by("organization", "name")
            kwargs.update(form_class=TeamChoiceField, queryset=teams)
        return super().formfield_for_foreignkey(db_field, request, **kwargs)


@admin.register(User)
class UserAdmin(auth_admin.UserAdmin[User]):
    list_display = ["email", "get_access", "is_active"]
    list_filter = ["membership__organization", "is_active"]
    list_select_related = ["membership__organization", "membership__team"]
    search_fields = ["email"]
    ordering = ["email"]
    inlines = [MembershipInline]
    fieldsets = [
        (None, {"fields": ["email", "password", "is_active"]}),
        ("Permissions", {"fields": ["is_staff", "is_superuser", "groups", "user_permissions"]}),
    ]
    add_form = InvitationForm
    add_form_template = "admin/change_form.html"
    add_fieldsets = [(None, {"fields": ["email", "language", "user_permissions"]})]

    @admin.display(description="access")
    def get_access(self, user: User) -> Membership | None:
        return getattr(user, "membership", None)

    def save_model(
        self, request: HttpRequest, obj: User, form: ModelForm[User], change: bool
    ) -> None:
        super().save_model(request, obj, form, change)
        if not change:
            # Inside the transaction, a slow mail server would hold SQLite's write lock.
            language = form.cleaned_data["language"]
            transaction.on_commit(partial(self._invite_user, request, obj, language))

    def _invite_user(self, request: HttpRequest, user: User, language: str) -> None:
        try:
            send_invitation(request=request, user=user, language=language)
        except OSError:
            logger.exception("Sending the invitation to user %s failed", user.pk)
            messages.error(
                request,
                f"The email to {user.email} was not sent. Check LEEWAY_EMAIL_URL, then ask the "
                "user to choose “Forgot your password?” on the sign-in page.",
            )
        else:
            messages.success(request, f"A link to set a password was sent to {user.email}.")
