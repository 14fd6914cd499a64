import os
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_wsgi_application()


def application(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
    if "CONTENT_TYPE" in environ:
        environ["CONTENT_TYPE"] = strip_unused_parameters(environ["CONTENT_TYPE"])
    return django_application(environ, start_response)


def strip_unused_parameters(content_type: str) -> str:
    """Remove every parameter of content_type except a multipart boundary.

    Django decodes the query string with the client's charset before any middleware runs, and
    fails with a 500 on one such as "hex". This server accepts UTF-8 only.
    """
    media_type, *parameters = (part.strip() for part in content_type.split(";"))
    boundaries = [part for part in parameters if part.lower().startswith("boundary=")]
    return "; ".join([media_type, *boundaries])
