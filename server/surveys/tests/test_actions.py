from datetime import timedelta

from django.utils import timezone
from pytest_django.asserts import assertContains

from organizations.models import Survey
from reports.models import Report
from testing.pages import get_text
from testing.reports import create_submissions


def create_form_data(day_count):
    return {"closes_on": timezone.localdate() + timedelta(days=day_count)}


def test_started_survey_shows_its_team_codes(coordinator_client, team):
    response = coordinator_client.post("/surveys/start/", create_form_data(7), follow=True)

    assertContains(response, team.codes.get().code)


def test_early_closing_date_shows_the_valid_range(coordinator_client):
    response = coordinator_client.post("/surveys/start/", create_form_data(6))

    assertContains(response, "Choose a date from")
    assert not Survey.objects.exists()


def test_malformed_closing_date_shows_an_error(coordinator_client):
    response = coordinator_client.post("/surveys/start/", {"closes_on": "soon"})

    assertContains(response, "Enter a valid date")


def test_second_open_survey_shows_an_error(coordinator_client, survey):
    response = coordinator_client.post("/surveys/start/", create_form_data(30))

    assertContains(response, "already has an open survey")


def test_survey_is_extended(coordinator_client, survey):
    form_data = create_form_data(20)

    coordinator_client.post(f"/surveys/{survey.pk}/extend/", form_data)

    assert Survey.objects.get().closes_on == form_data["closes_on"]


def test_refused_extension_shows_the_unchanged_date(coordinator_client, survey):
    response = coordinator_client.post(f"/surveys/{survey.pk}/extend/", create_form_data(13))

    assertContains(response, "Choose a date from")
    assert response.context["closes_on"] == Survey.objects.get().closes_on == survey.closes_on


def test_extending_a_closed_survey_shows_an_error(coordinator_client, closed_survey):
    response = coordinator_client.post(f"/surveys/{closed_survey.pk}/extend/", create_form_data(7))

    assertContains(response, "has closed and cannot be extended")


def test_creating_reports_opens_the_overview(coordinator_client, closed_survey):
    create_submissions(closed_survey.team_codes.get(), 5)

    response = coordinator_client.post(f"/surveys/{closed_survey.pk}/reports/", follow=True)

    assert "Reports for 1 of 1 team" in get_text(response)


def test_creating_reports_of_an_open_survey_is_refused(coordinator_client, survey, team_code):
    create_submissions(team_code, 5)

    response = coordinator_client.post(f"/surveys/{survey.pk}/reports/", follow=True)

    assertContains(response, "once the closing date has passed")
    assert not Report.objects.exists()


def test_get_request_creates_no_reports(coordinator_client, closed_survey):
    assert coordinator_client.get(f"/surveys/{closed_survey.pk}/reports/").status_code == 405
