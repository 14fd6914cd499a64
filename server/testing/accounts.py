"""Signs in and sets passwords through the pages."""

import re
from typing import Any

from django.contrib.auth import SESSION_KEY
from django.core.mail import EmailMessage
from django.test import Client

EMAIL = "reader@example.org"
PASSWORD = "harbour lantern kite"  # noqa: S105


def sign_in(client: Client, email: str = EMAIL, password: str = PASSWORD, **extra: Any) -> Any:
    return client.post("/sign-in/", {"username": email, "password": password}, **extra)


def is_signed_in(client: Client) -> bool:
    return SESSION_KEY in client.session


def get_first_link(email: EmailMessage) -> str:
    return str(re.findall(r"http://\S+", str(email.body))[0])


def set_password(client: Client, email: EmailMessage, password: str = PASSWORD) -> Any:
    form_url = client.get(get_first_link(email))["Location"]
    return client.post(form_url, {"new_password1": password, "new_password2": password})
