from django.core.cache import caches
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import AnonRateThrottle
from rest_framework.views import APIView

from api.errors import ErrorSerializer
from submissions.serializers import SubmissionReceiptSerializer, SubmissionSerializer
from submissions.services import UnknownCodeError, store_submission


class UnknownCode(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "unknown_code"


class SubmissionThrottle(AnonRateThrottle):
    # The default is a proxy that looks up this thread-safe cache again on each access.
    cache = caches["default"]


class SubmissionView(APIView):
    throttle_classes = [SubmissionThrottle]
    # Shared, as run_validation() keeps no state and each new instance copies every field.
    serializer = SubmissionSerializer()

    @extend_schema(
        operation_id="createSubmission",
        summary="Store an anonymous submission",
        request=SubmissionSerializer,
        responses={
            201: OpenApiResponse(SubmissionReceiptSerializer, "Stored, now or earlier."),
            400: OpenApiResponse(ErrorSerializer, "`invalid` or `parse_error`"),
            413: OpenApiResponse(ErrorSerializer, "`body_too_large`"),
            415: OpenApiResponse(ErrorSerializer, "`unsupported_media_type`"),
            422: OpenApiResponse(ErrorSerializer, "`unknown_code`"),
            429: OpenApiResponse(ErrorSerializer, "`throttled`"),
        },
    )
    def post(self, request: Request) -> Response:
        payload = self.serializer.run_validation(request.data)
        try:
            store_submission(
                submission_id=payload["submissionId"],
                target=payload["target"],
                month=payload["month"],
                scale_means=payload["scaleMeans"],
                organization_code=payload.get("orgCode", ""),
                team_code=payload.get("teamCode", ""),
            )
        except UnknownCodeError as error:
            raise UnknownCode from error
        return Response({"submissionId": payload["submissionId"]}, status.HTTP_201_CREATED)
