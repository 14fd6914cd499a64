from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import translation
from django.utils.http import urlsafe_base64_encode
from django.utils.translation import gettext as _

from accounts.models import User


def send_invitation(*, request: HttpRequest, user: User, language: str) -> None:
    """Email user a link to set a password. A mail server failure raises OSError."""
    encoded_id = urlsafe_base64_encode(str(user.pk).encode())
    token = default_token_generator.make_token(user)
    context = {
        "password_url": request.build_absolute_uri(
            reverse("accounts:set_password", args=[encoded_id, token])
        ),
        "reset_url": request.build_absolute_uri(reverse("accounts:reset_password")),
    }
    with translation.override(language):
        body = render_to_string("accounts/invitation_email.txt", context)
        send_mail(_("Your Leeway account"), body, from_email=None, recipient_list=[user.email])
