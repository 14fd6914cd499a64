from typing import Any

from django.http import HttpRequest
from django.middleware.locale import LocaleMiddleware
from django.utils import translation

ENGLISH_ONLY_PATH_PREFIXES = ("/submissions", "/media/", "/health", "/admin/")


class PageLocaleMiddleware(LocaleMiddleware):
    """Negotiates the language of pages only, so the API does no extra work per request."""

    def __call__(self, request: HttpRequest) -> Any:
        if request.path_info.startswith(ENGLISH_ONLY_PATH_PREFIXES):
            return self.get_response(request)
        try:
            return super().__call__(request)
        finally:
            # The language is thread state, which the next API request would inherit.
            translation.deactivate()
