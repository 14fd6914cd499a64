import random

import pytest

CLIP_SIZE = 200_000
CLIP_BYTES = random.Random(0).randbytes(CLIP_SIZE)
CLIP_URL = "/media/eye-break.mp4"

# Closing a streaming response makes Django check its database connections.
pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def clip_directory(settings, tmp_path):
    directory = tmp_path / "clips"
    directory.mkdir()
    (directory / "eye-break.mp4").write_bytes(CLIP_BYTES)
    clip_storage = {**settings.STORAGES["clips"], "OPTIONS": {"location": directory}}
    settings.STORAGES = {**settings.STORAGES, "clips": clip_storage}
    return directory


def test_clip_is_served_whole(client):
    response = client.get(CLIP_URL)

    assert (response.status_code, response.getvalue()) == (200, CLIP_BYTES)
    assert response["Content-Length"] == str(CLIP_SIZE)


def test_head_has_the_headers_of_get_and_no_body(client):
    get_response = client.get(CLIP_URL)
    get_response.getvalue()

    head_response = client.head(CLIP_URL)

    assert (head_response.headers, head_response.getvalue()) == (get_response.headers, b"")


@pytest.mark.parametrize(
    ("media_ref", "expected_content_type"), [("a.m4a", "audio/mp4"), ("a.mp4", "video/mp4")]
)
def test_content_type_follows_the_extension(
    client, clip_directory, media_ref, expected_content_type
):
    (clip_directory / media_ref).write_bytes(CLIP_BYTES)

    assert client.head(f"/media/{media_ref}")["Content-Type"] == expected_content_type


def test_accept_header_of_a_player_is_accepted(client):
    assert client.head(CLIP_URL, headers={"Accept": "video/*"}).status_code == 200


def test_range_support_is_advertised(client):
    assert client.head(CLIP_URL)["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("range_header", "first_index", "last_index"),
    [
        ("bytes=0-1", 0, 1),
        ("bytes=0-", 0, 199_999),
        ("bytes=1000-150000", 1000, 150_000),
        ("bytes=199999-", 199_999, 199_999),
        ("bytes=-500", 199_500, 199_999),
        ("bytes=-999999", 0, 199_999),
        ("bytes=199000-999999", 199_000, 199_999),
    ],
)
def test_range_is_served(client, range_header, first_index, last_index):
    response = client.get(CLIP_URL, headers={"Range": range_header})

    expected_bytes = CLIP_BYTES[first_index : last_index + 1]
    assert (response.status_code, response.getvalue()) == (206, expected_bytes)
    assert response["Content-Range"] == f"bytes {first_index}-{last_index}/{CLIP_SIZE}"
    assert response["Content-Length"] == str(len(expected_bytes))


@pytest.mark.parametrize(
    "range_header", ["bytes=200000-", "bytes=200000-200001", "bytes=-0", f"bytes={10**30}-{10**31}"]
)
def test_range_past_the_end_is_not_satisfiable(client, range_header):
    response = client.get(CLIP_URL, headers={"Range": range_header})

    assert (response.status_code, response["Content-Range"]) == (416, f"bytes */{CLIP_SIZE}")


@pytest.mark.parametrize(
    "range_header", ["", "bytes=", "bytes=-", "bytes=a-b", "bytes=9-1", "bytes=0-1,5-6", "rows=0-1"]
)
def test_malformed_or_multiple_range_is_ignored(client, range_header):
    response = client.get(CLIP_URL, headers={"Range": range_header})

    assert (response.status_code, response.getvalue()) == (200, CLIP_BYTES)


def test_clip_is_cacheable_for_a_day(client):
    assert client.head(CLIP_URL)["Cache-Control"] == "public, max-age=86400"


@pytest.mark.parametrize(
    ("header_name", "is_clip_replaced", "expected_status"),
    [
        ("If-None-Match", False, 304),
        ("If-None-Match", True, 206),
        ("If-Range", False, 206),
        ("If-Range", True, 200),
        ("If-Match", True, 412),
    ],
)
def test_conditional_request_compares_the_etag(
    client, clip_directory, header_name, is_clip_replaced, expected_status
):
    etag = client.head(CLIP_URL)["ETag"]
    if is_clip_replaced:
        (clip_directory / "eye-break.mp4").write_bytes(b"new content")

    response = client.head(CLIP_URL, headers={header_name: etag, "Range": "bytes=0-1"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "media_ref",
    ["unknown.mp4", "eye-break", "", "%00.mp4", "eye-break.mp4%0A", "a" * 300 + ".mp4"],
    ids=lambda media_ref: media_ref[:12],
)
def test_unknown_reference_is_not_found(client, media_ref):
    response = client.get(f"/media/{media_ref}")

    assert (response.status_code, response.json()) == (404, {"error": "not_found"})


@pytest.mark.parametrize("prefix", ["../", "..%2F", "%2E%2E/", "..%5C", "{parent_directory}/"])
def test_reference_cannot_leave_the_clip_storage(client, clip_directory, prefix):
    (clip_directory.parent / "private.mp4").write_bytes(CLIP_BYTES)
    media_ref = prefix.format(parent_directory=clip_directory.parent) + "private.mp4"

    assert client.get(f"/media/{media_ref}").status_code == 404
