from http import HTTPStatus
from typing import Any

from axes.utils import reset as reset_lockout
from django.conf import settings
from django.contrib import messages
from django.contrib.auth import views as auth_views
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse_lazy
from django.utils.translation import gettext as _

from accounts.decorators import require_sign_in
from accounts.forms import NewPasswordForm, PasswordLinkForm, SignInForm
from accounts.navigation import get_sections


@require_sign_in
def show_home(request: HttpRequest) -> HttpResponse:
    sections = get_sections(request.user)
    if not sections:
        return render(request, "accounts/no_access.html")
    return redirect(sections[0].url)


def show_lockout(
    request: HttpRequest, original_response: HttpResponse, credentials: object
) -> HttpResponse:
    context = {"minute_count": int(settings.AXES_COOLOFF_TIME.total_seconds() // 60)}
    return render(request, "accounts/lockout.html", context, status=HTTPStatus.TOO_MANY_REQUESTS)


class SignInView(auth_views.LoginView):
    form_class = SignInForm
    template_name = "accounts/sign_in.html"


class ResetPasswordView(auth_views.PasswordResetView):
    form_class = PasswordLinkForm
    template_name = "accounts/reset_password.html"
    subject_template_name = "accounts/reset_email_subject.txt"
    email_template_name = "accounts/reset_email.txt"
    success_url = reverse_lazy("accounts:reset_link_sent")


class SetPasswordView(auth_views.PasswordResetConfirmView):
    form_class = NewPasswordForm
    template_name = "accounts/set_password.html"
    post_reset_login = True
    post_reset_login_backend = "django.contrib.auth.backends.ModelBackend"
    success_url = reverse_lazy("accounts:home")

    def form_valid(self, form: Any) -> HttpResponse:
        reset_lockout(username=form.user.email)
        messages.success(self.request, _("Your password is set."))
        return super().form_valid(form)
