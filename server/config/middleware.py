from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.middleware.locale import LocaleMiddleware
from django.template.response import SimpleTemplateResponse
from django.urls import Resolver404, resolve
from django.utils import translation


class ApiMiddleware:
    """Calls the API's views directly, so the middleware after this one runs for pages only."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        try:
            match = resolve(request.path_info, "config.api_urls")
        except Resolver404:
            return self.get_response(request)
        response: HttpResponseBase = match.func(request, **match.kwargs)
        return response.render() if isinstance(response, SimpleTemplateResponse) else response


class PageLocaleMiddleware(LocaleMiddleware):
    """Skips the admin, which is in English only."""

    def __call__(self, request: HttpRequest) -> Any:
        if request.path_info.startswith("/admin/"):
            return self.get_response(request)
        try:
            return super().__call__(request)
        finally:
            # The language is thread state, which the next API request would inherit.
            translation.deactivate()
