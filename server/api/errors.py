"""The one error format of the API: {"error": code}, plus "fields" for invalid input."""

from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ErrorSerializer(serializers.Serializer[Any]):
    error = serializers.CharField(help_text="Machine-readable error code.")
    # A declared field is moved out of the class, so it does not shadow Serializer.fields.
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Messages by field name. Present only with the code `invalid`.",
    )


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = {"error": exception.default_code}
        if isinstance(exception, ValidationError):
            response.data["fields"] = exception.detail
    return response
