import pytest
from pytest_django.asserts import assertContains, assertNotContains

from testing.pages import get_stable_content, get_text
from testing.reports import create_submissions


def test_open_survey_shows_the_codes(coordinator_client, organization, team_code):
    response = coordinator_client.get("/surveys/")

    assertContains(response, organization.code)
    assertContains(response, team_code.code)


@pytest.mark.parametrize(
    ("count", "expected_text"),
    [(0, "Fewer than 5"), (4, "Fewer than 5"), (5, "5 or more"), (14, "10 or more")],
)
def test_participation_is_shown_in_steps_of_5(coordinator_client, team_code, count, expected_text):
    create_submissions(team_code, count)

    assert f"Submissions{expected_text}" in get_text(coordinator_client.get("/surveys/"))


def test_submissions_within_a_step_do_not_change_the_page(coordinator_client, team_code):
    create_submissions(team_code, 5, 1.0)
    expected_content = get_stable_content(coordinator_client.get("/surveys/"))

    create_submissions(team_code, 4, 5.0)

    assert get_stable_content(coordinator_client.get("/surveys/")) == expected_content


def test_open_survey_does_not_offer_to_create_reports(coordinator_client, survey):
    assertNotContains(coordinator_client.get("/surveys/"), "Create reports")


def test_closed_survey_offers_to_create_reports(coordinator_client, closed_survey):
    assertContains(coordinator_client.get("/surveys/"), "Create reports")


def test_history_counts_the_reports(coordinator_client, organization, create_team_report):
    organization.teams.create(name="Legal")
    create_team_report(count=7)

    text = get_text(coordinator_client.get("/surveys/"))

    assert "Reports for 1 of 2 teams · 7 submissions" in text
