from django.http import HttpResponseBase
from django.utils.cache import get_conditional_response, patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.views import APIView

from api.errors import ErrorSerializer
from clips.responses import create_clip_response
from clips.selectors import CONTENT_TYPE_BY_EXTENSION, MEDIA_REF_PATTERN, find_clip

CACHE_MAX_AGE_SECONDS = 24 * 60 * 60
CLIP_CONTENT_TYPES = CONTENT_TYPE_BY_EXTENSION.values()


class ClipView(APIView):
    @extend_schema(
        operation_id="getClip",
        summary="Stream an audio or video clip",
        parameters=[
            OpenApiParameter("mediaRef", str, "path", pattern=MEDIA_REF_PATTERN.pattern),
            OpenApiParameter("Range", str, "header", description="One range: `bytes=0-1023`."),
        ],
        responses={
            (200, *CLIP_CONTENT_TYPES): OpenApiResponse(OpenApiTypes.BINARY, "The whole clip."),
            (206, *CLIP_CONTENT_TYPES): OpenApiResponse(OpenApiTypes.BINARY, "The range."),
            304: OpenApiResponse(description="`If-None-Match` matches the clip's `ETag`."),
            404: OpenApiResponse(ErrorSerializer, "`not_found`"),
            412: OpenApiResponse(description="`If-Match` differs from the clip's `ETag`."),
            416: OpenApiResponse(description="The range starts past the end of the clip."),
        },
    )
    def get(self, request: Request, mediaRef: str) -> HttpResponseBase:
        clip = find_clip(media_ref=mediaRef)
        if clip is None:
            raise NotFound
        conditional_response = get_conditional_response(request, etag=clip.etag)
        response = conditional_response or create_clip_response(request, clip)
        response["Accept-Ranges"] = "bytes"
        response["ETag"] = clip.etag
        if response.status_code < 400:
            patch_cache_control(response, public=True, max_age=CACHE_MAX_AGE_SECONDS)
        return response
