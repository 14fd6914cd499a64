from collections.abc import Mapping
from typing import IO, Any

from rest_framework import status
from rest_framework.exceptions import APIException, ParseError
from rest_framework.parsers import BaseParser
from rest_framework.utils import json

MAX_BODY_BYTES = 16 * 1024


class BodyTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"


class BoundedJSONParser(BaseParser):
    """Parses a UTF-8 JSON object of at most MAX_BODY_BYTES.

    The stock JSONParser reads the whole body first, and fails with a 500 on deep nesting.
    """

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise BodyTooLarge
        try:
            parsed_body = json.loads(body.decode())
        except (ValueError, RecursionError) as error:
            raise ParseError from error
        if not isinstance(parsed_body, dict):
            raise ParseError
        return parsed_body
