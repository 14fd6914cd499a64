import pytest

pytestmark = pytest.mark.django_db


def test_api_request_has_no_session(client):
    assert not hasattr(client.get("/health").wsgi_request, "session")


def test_api_response_has_the_security_headers(client):
    response = client.get("/health")

    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["X-Frame-Options"] == "DENY"
