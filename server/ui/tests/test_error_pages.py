from unittest.mock import Mock

from django.test import Client
from pytest_django.asserts import assertContains

from testing.pages import GERMAN_HEADERS


def test_unknown_host_on_an_api_path_gets_the_400_page(client):
    assert client.get("/submissions", headers={"Host": "other.test"}).status_code == 400


def test_unknown_path_shows_the_404_page(client):
    assertContains(client.get("/missing/"), "Page not found", status_code=404)


def test_error_page_is_translated(client):
    response = client.get("/missing/", headers=GERMAN_HEADERS)

    assertContains(response, "Seite nicht gefunden", status_code=404)


def test_form_without_a_csrf_token_shows_the_expired_page():
    response = Client(enforce_csrf_checks=True).post("/sign-in/")

    assertContains(response, "This form has expired", status_code=403)


def test_refused_form_is_not_logged(caplog):
    Client(enforce_csrf_checks=True).post("/sign-in/")

    assert caplog.records == []


def test_unknown_host_shows_the_400_page(client):
    response = client.get("/sign-in/", headers={"Host": "unknown.invalid"})

    assertContains(response, "That request didn’t work", status_code=400)


def test_exception_shows_the_500_page(coordinator_client, monkeypatch):
    monkeypatch.setattr("surveys.selectors.get_participations", Mock(side_effect=RuntimeError))
    coordinator_client.raise_request_exception = False

    assertContains(coordinator_client.get("/surveys/"), "Something went wrong", status_code=500)
