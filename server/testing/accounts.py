"""Creates users, signs in and sets passwords."""

import re
from typing import Any

from django.contrib.auth import SESSION_KEY
from django.contrib.auth.models import Permission
from django.core.mail import EmailMessage
from django.test import Client

from accounts.models import User
from organizations.models import Membership

EMAIL = "reader@example.org"
PASSWORD = "harbour lantern kite"  # noqa: S105


def create_signed_in_client(*, permission: str | None = None, **membership: Any) -> Client:
    """Return the client of a new user with the given permission codename and membership."""
    user = User.objects.create_user(f"user{User.objects.count()}@example.org")
    if membership:
        Membership.objects.create(user=user, **membership)
    if permission:
        user.user_permissions.add(Permission.objects.get(codename=permission))
    client = Client()
    client.force_login(user)
    return client


def sign_in(client: Client, email: str = EMAIL, password: str = PASSWORD, **extra: Any) -> Any:
    return client.post("/sign-in/", {"username": email, "password": password}, **extra)


def is_signed_in(client: Client) -> bool:
    return SESSION_KEY in client.session


def get_first_link(email: EmailMessage) -> str:
    return str(re.findall(r"http://\S+", str(email.body))[0])


def set_password(client: Client, email: EmailMessage, password: str = PASSWORD) -> Any:
    form_url = client.get(get_first_link(email))["Location"]
    return client.post(form_url, {"new_password1": password, "new_password2": password})
