import os
import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.db import connection

REQUIRED_VARIABLES = {"LEEWAY_SECRET_KEY": "secret", "LEEWAY_ALLOWED_HOSTS": "testserver"}


@pytest.fixture
def load_settings(settings, monkeypatch):
    """A function that evaluates the production settings with the given variables only."""

    def evaluate_settings(variables):
        for name in [name for name in os.environ if name.startswith("LEEWAY_")]:
            monkeypatch.delenv(name)
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        return runpy.run_path(settings.BASE_DIR / "config" / "settings.py")

    return evaluate_settings


def test_secret_key_has_no_default(load_settings):
    with pytest.raises(ImproperlyConfigured, match="LEEWAY_SECRET_KEY"):
        load_settings({"LEEWAY_ALLOWED_HOSTS": "testserver"})


def test_secret_key_may_start_with_a_dollar_sign(load_settings):
    variables = {**REQUIRED_VARIABLES, "LEEWAY_SECRET_KEY": "$secret"}

    assert load_settings(variables)["SECRET_KEY"] == variables["LEEWAY_SECRET_KEY"]


def test_debug_is_off_by_default(load_settings):
    assert load_settings(REQUIRED_VARIABLES)["DEBUG"] is False


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("path", "protocol", "expected_status"),
    [("/admin/login/", "http", 301), ("/admin/login/", "https", 200), ("/health", "http", 200)],
)
def test_only_health_is_served_over_http_by_default(
    load_settings, settings, client, path, protocol, expected_status
):
    settings.SECURE_SSL_REDIRECT = load_settings(REQUIRED_VARIABLES)["SECURE_SSL_REDIRECT"]

    response = client.get(path, headers={"X-Forwarded-Proto": protocol})

    assert response.status_code == expected_status


@pytest.mark.django_db
@pytest.mark.skipif(connection.vendor != "sqlite", reason="Only SQLite has pragmas.")
@pytest.mark.parametrize(
    ("pragma", "expected_value"),
    [("journal_mode", "wal"), ("synchronous", 2), ("secure_delete", 1)],
)
def test_sqlite_connection_has_the_configured_pragmas(pragma, expected_value):
    with connection.cursor() as cursor:
        cursor.execute(f"PRAGMA {pragma}")
        assert cursor.fetchone() == (expected_value,)
