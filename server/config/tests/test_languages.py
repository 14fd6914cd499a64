import pytest
from pytest_django.asserts import assertContains

from testing.intake import post_submission
from testing.pages import GERMAN_HEADERS


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [("de-AT", "de"), ("en-US,de;q=0.5", "en-gb"), ("fr", "en-gb")],
)
def test_page_follows_the_browsers_language(client, accept_language, expected_language):
    response = client.get("/sign-in/", headers={"Accept-Language": accept_language})

    assertContains(response, f'<html lang="{expected_language}">')


def test_chosen_language_overrides_the_browsers(client):
    client.post("/language/", {"language": "en-gb"})

    assertContains(client.get("/sign-in/", headers=GERMAN_HEADERS), "Forgot your password?")


def test_api_error_stays_english_after_a_german_page(client):
    client.get("/sign-in/", headers=GERMAN_HEADERS)

    response = post_submission({}, GERMAN_HEADERS)

    assertContains(response, "This field is required", status_code=400)
