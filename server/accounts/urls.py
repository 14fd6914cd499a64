from django.contrib.auth.views import LogoutView
from django.urls import path
from django.views.generic import TemplateView

from accounts import views

app_name = "accounts"

urlpatterns = [
    path("", views.show_home, name="home"),
    path("sign-in/", views.SignInView.as_view(), name="sign_in"),
    path("sign-out/", LogoutView.as_view(), name="sign_out"),
    path("password/", views.ResetPasswordView.as_view(), name="reset_password"),
    path(
        "password/sent/",
        TemplateView.as_view(template_name="accounts/reset_link_sent.html"),
        name="reset_link_sent",
    ),
    path("password/<uidb64>/<token>/", views.SetPasswordView.as_view(), name="set_password"),
]
