from django.contrib import admin
from django.urls import include, path
from django.views.i18n import set_language

from accounts.forms import AdminSignInForm

admin.site.login_form = AdminSignInForm
admin.site.site_header = "Leeway administration"
admin.site.site_title = "Leeway"

urlpatterns = [
    # ApiMiddleware serves these paths. They are listed here for the OpenAPI file.
    path("", include("config.api_urls")),
    path("admin/", admin.site.urls),
    path("language/", set_language, name="set_language"),
    path("surveys/", include("surveys.urls")),
    path("reports/", include("reports.urls")),
    path("research/", include("research.urls")),
    path("", include("accounts.urls")),
]
