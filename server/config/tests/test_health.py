import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def test_health_is_ok_with_a_readable_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_reports_a_database_failure(client):
    def raise_operational_error(*args):
        raise OperationalError

    with connection.execute_wrapper(raise_operational_error):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"error": "database_unavailable"})
