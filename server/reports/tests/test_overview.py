from decimal import Decimal

import pytest
from pytest_django.asserts import assertContains

from reports.selectors import get_overview
from reports.services import create_reports
from testing.pages import GERMAN_HEADERS, get_text
from testing.reports import create_closed_survey, create_submissions


def test_organization_mean_weights_the_stored_means(organization, team):
    other_team = organization.teams.create(name="Sales")
    survey = create_closed_survey(organization)
    create_submissions(survey.team_codes.get(team=team), 15, 5.0)
    create_submissions(survey.team_codes.get(team=other_team), 5, 2.0)
    create_reports(survey=survey)

    profile = get_overview(survey=survey).profile

    # (15 * 4.5 + 5 * 2.0) / 20 = 3.875, whereas the submissions' mean is 4.25.
    assert profile.scores[0].mean == Decimal("3.9")


def test_heat_map_cell_names_the_zone(coordinator_client, create_team_report):
    create_team_report(autonomy=2)

    text = get_text(coordinator_client.get("/reports/"))

    assert "Support 5 submissions 2.0 Development field" in text


def test_cached_cell_is_not_reused_in_another_language(coordinator_client, create_team_report):
    create_team_report(autonomy=2)
    coordinator_client.get("/reports/")

    text = get_text(coordinator_client.get("/reports/", headers=GERMAN_HEADERS))

    assert "2,0 Entwicklungsfeld" in text


def test_latest_finalized_survey_is_the_default(coordinator_client, survey, create_team_report):
    latest_survey = create_team_report()
    create_team_report(days_ago=100)

    assert coordinator_client.get("/reports/").context["survey"] == latest_survey


def test_survey_without_any_report_says_so(coordinator_client, create_team_report):
    create_team_report(count=4)

    assertContains(coordinator_client.get("/reports/"), "Every team had fewer than 5")


@pytest.mark.parametrize("suffix", ["", "csv/"])
def test_survey_that_awaits_its_reports_has_no_overview(coordinator_client, closed_survey, suffix):
    create_submissions(closed_survey.team_codes.get(), 5)

    assert coordinator_client.get(f"/reports/{closed_survey.pk}/{suffix}").status_code == 404
