"""Reads the responses of pages and downloads."""

import csv
import html
import io
import json
import re
from typing import Any

from django.conf import settings
from django.db import connection
from django.http import HttpResponse
from django.test import Client
from django.test.utils import CaptureQueriesContext
from django.utils.html import strip_tags

GERMAN_HEADERS = {"Accept-Language": "de"}


def get_text(response: HttpResponse) -> str:
    return " ".join(html.unescape(strip_tags(response.text)).split())


def get_stable_content(response: HttpResponse) -> str:
    """Return the body without its CSRF tokens, which differ in every response."""
    return re.sub(r'name="csrfmiddlewaretoken" value="\w+"', "", response.text)


def parse_csv(response: HttpResponse, delimiter: str = ",") -> list[dict[str, str]]:
    file = io.StringIO(response.content.decode("utf-8-sig"))
    return list(csv.DictReader(file, delimiter=delimiter))


def count_queries(client: Client, url: str) -> int:
    with CaptureQueriesContext(connection) as queries:
        status = client.get(url).status_code
    if status != 200:
        raise AssertionError(f"Expected status 200 for {url}, received {status}.")
    return len(queries)


def read_app_asset(path: str) -> Any:
    return json.loads((settings.BASE_DIR.parent / "assets" / path).read_bytes())
