from django.urls import path, re_path

from clips.views import ClipView
from config.health import HealthView
from submissions.views import SubmissionView

# These paths have no trailing slash: the app would follow a redirect and lose the POST body.
urlpatterns = [
    path("submissions", SubmissionView.as_view()),
    # Unlike <path:…>, this also matches an empty reference or a line break, for the API's 404.
    re_path(r"^media/(?P<mediaRef>[\s\S]*)", ClipView.as_view()),
    path("health", HealthView.as_view()),
]
