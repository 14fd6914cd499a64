"""Byte-range responses, built on the reader and header parser of django-ranged-response."""

import io
import re
from collections.abc import Iterator
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from ranged_response import RangedFileReader

from clips.selectors import Clip

BLOCK_BYTES = 64 * 1024
OPEN_RANGE_PATTERN = re.compile(r"bytes=[0-9]+-")


def create_clip_response(request: HttpRequest, clip: Clip) -> HttpResponseBase:
    byte_range = _get_requested_range(request, clip)
    if byte_range is None:
        return _create_body_response(request, clip, range(clip.size))

    if len(byte_range) == 0:
        return HttpResponse(
            status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{clip.size}"},
        )

    response = _create_body_response(request, clip, byte_range)
    response.status_code = HTTPStatus.PARTIAL_CONTENT
    response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{clip.size}"
    return response


def _get_requested_range(request: HttpRequest, clip: Clip) -> range | None:
    """Return the requested byte offsets: empty if unsatisfiable, None for the whole clip.

    RFC 9110 lets a server ignore a malformed Range header, or one with several ranges.
    """
    header = request.headers.get("Range")
    if header is None or request.headers.get("If-Range", clip.etag) != clip.etag:
        return None
    try:
        ranges = RangedFileReader(io.BytesIO()).parse_range_header(header, clip.size)
    except ValueError:
        return None
    if ranges is None:
        # The parser reports an open range that starts past the end as malformed.
        return range(0) if OPEN_RANGE_PATTERN.fullmatch(header) else None
    if len(ranges) > 1:
        return None
    start, stop = ranges[0]
    return range(start, min(stop, clip.size))


def _create_body_response(request: HttpRequest, clip: Clip, byte_range: range) -> HttpResponseBase:
    return StreamingHttpResponse(
        [] if request.method == "HEAD" else _read_blocks(clip, byte_range),
        content_type=clip.content_type,
        headers={"Content-Length": len(byte_range)},
    )


def _read_blocks(clip: Clip, byte_range: range) -> Iterator[bytes]:
    # The constructor reads its whole file to measure it, so it receives an empty one.
    reader = RangedFileReader(io.BytesIO(), byte_range.start, byte_range.stop, BLOCK_BYTES)
    with clip.open() as file:
        reader.f = file
        yield from reader
