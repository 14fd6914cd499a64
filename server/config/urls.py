from django.contrib import admin
from django.urls import include, path, re_path
from django.views.i18n import set_language

from accounts.forms import AdminSignInForm
from clips.views import ClipView
from config.health import HealthView
from submissions.views import SubmissionView

admin.site.login_form = AdminSignInForm
admin.site.site_header = "Leeway administration"
admin.site.site_title = "Leeway"

# API paths have no trailing slash: the app would follow a redirect and lose the POST body.
urlpatterns = [
    path("submissions", SubmissionView.as_view()),
    # Unlike <path:…>, this also matches an empty reference or a line break, for the API's 404.
    re_path(r"^media/(?P<mediaRef>[\s\S]*)", ClipView.as_view()),
    path("health", HealthView.as_view()),
    path("admin/", admin.site.urls),
    path("language/", set_language, name="set_language"),
    path("surveys/", include("surveys.urls")),
    path("reports/", include("reports.urls")),
    path("research/", include("research.urls")),
    path("", include("accounts.urls")),
]
