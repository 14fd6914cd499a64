"""Django's middleware for pages, which the API's requests skip."""

import re
from typing import Any

from django.contrib.auth.middleware import AuthenticationMiddleware
from django.contrib.messages.middleware import MessageMiddleware
from django.contrib.sessions.middleware import SessionMiddleware
from django.http import HttpRequest
from django.middleware.locale import LocaleMiddleware
from django.utils import translation
from django.utils.deprecation import MiddlewareMixin

API_PATH_PATTERN = re.compile(r"/submissions|/health|/media/.*", re.DOTALL)


def is_api_request(request: HttpRequest) -> bool:
    return API_PATH_PATTERN.fullmatch(request.path_info) is not None


class PageOnlyMixin(MiddlewareMixin):
    def __call__(self, request: HttpRequest) -> Any:
        if is_api_request(request):
            return self.get_response(request)
        return super().__call__(request)


class PageSessionMiddleware(PageOnlyMixin, SessionMiddleware):
    pass


class PageAuthenticationMiddleware(PageOnlyMixin, AuthenticationMiddleware):
    pass


class PageMessageMiddleware(PageOnlyMixin, MessageMiddleware):
    pass


class PageLocaleMiddleware(LocaleMiddleware):
    """Also skips the admin, which is in English only."""

    def __call__(self, request: HttpRequest) -> Any:
        if is_api_request(request) or request.path_info.startswith("/admin/"):
            return self.get_response(request)
        try:
            return super().__call__(request)
        finally:
            # The language is thread state, which the next API request would inherit.
            translation.deactivate()
