import logging
from typing import Any

from django.db import DatabaseError
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import serializers, status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.errors import ErrorSerializer
from submissions.models import Submission

logger = logging.getLogger(__name__)


class DatabaseUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(APIView):
    @extend_schema(
        operation_id="getHealth",
        summary="Check that the server can read its database",
        responses={
            200: OpenApiResponse(HealthSerializer, "The status is `ok`."),
            503: OpenApiResponse(ErrorSerializer, "`database_unavailable`"),
        },
    )
    def get(self, request: Request) -> Response:
        try:
            # Unlike SELECT 1, reading a table also detects a database that was never migrated.
            Submission.including_erased.exists()
        except DatabaseError as error:
            logger.exception("Health check query failed")
            raise DatabaseUnavailable from error
        return Response({"status": "ok"}, headers={"Cache-Control": "no-store"})
