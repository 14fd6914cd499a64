from collections.abc import Callable

from django.contrib.auth.decorators import login_required
from django.http import HttpResponse
from django.views.decorators.cache import never_cache

View = Callable[..., HttpResponse]


def require_sign_in(view: View) -> View:
    """Also disable caching, so that the back button shows nothing after signing out."""
    return never_cache(login_required(view))
