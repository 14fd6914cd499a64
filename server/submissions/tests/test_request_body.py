import json

import pytest

from api.parsers import MAX_BODY_BYTES
from testing.intake import create_research_payload, post_submission

pytestmark = pytest.mark.django_db


def create_padded_body(byte_count):
    return json.dumps(create_research_payload()).encode().ljust(byte_count)


def test_body_at_the_size_limit_is_accepted():
    assert post_submission(create_padded_body(MAX_BODY_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_BODY_BYTES + 1, 5_000_000])
def test_body_over_the_size_limit_is_refused(byte_count):
    response = post_submission(create_padded_body(byte_count))

    assert (response.status_code, response.json()) == (413, {"error": "body_too_large"})


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff\xfe", b'{"month": NaN}', b"9" * 5000, b"[" * 7000 + b"]" * 7000],
    ids=lambda body: repr(body[:10]),
)
def test_body_that_is_not_a_json_object_is_refused(body):
    response = post_submission(body)

    assert (response.status_code, response.json()) == (400, {"error": "parse_error"})


@pytest.mark.parametrize("field_name", ["target", "blockIds", "scaleMeans"])
def test_nesting_near_the_recursion_limit_is_refused(field_name):
    bodies = [f'{{"{field_name}": {"[" * depth}{"]" * depth}}}' for depth in range(850, 1000)]

    assert {post_submission(body.encode()).status_code for body in bodies} == {400}


def test_empty_body_is_refused():
    assert post_submission(b"").status_code == 400


def test_form_data_is_refused(client):
    response = client.post("/submissions", {"target": "research"})

    assert (response.status_code, response.json()) == (415, {"error": "unsupported_media_type"})


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_only_post_is_allowed(client, method):
    response = client.generic(method, "/submissions")

    assert (response.status_code, response.json()) == (405, {"error": "method_not_allowed"})
