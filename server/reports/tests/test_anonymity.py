import pytest
from django.db import transaction

from reports.services import create_reports
from testing.pages import get_stable_content
from testing.reports import create_closed_survey, create_submissions


@pytest.fixture
def get_released_content(coordinator_client, organization, team):
    """A function that returns every page and export for one scenario, then rolls it back."""
    small_team = organization.teams.create(name="Legal")
    survey = create_closed_survey(organization)
    urls = [
        "/surveys/",
        f"/reports/{survey.pk}/",
        f"/reports/{survey.pk}/csv/",
        f"/reports/teams/{team.pk}/{survey.pk}/",
        f"/reports/teams/{team.pk}/{survey.pk}/csv/",
        f"/reports/teams/{small_team.pk}/{survey.pk}/",
    ]

    @transaction.atomic
    def get_content(*, mean=3.0, suppressed_count=0, suppressed_mean=3.0):
        create_submissions(survey.team_codes.get(team=team), 5, mean)
        create_submissions(
            survey.team_codes.get(team=small_team), suppressed_count, suppressed_mean
        )
        create_reports(survey=survey)
        responses = [coordinator_client.get(url) for url in urls]
        assert {response.status_code for response in responses} == {200}
        transaction.set_rollback(True)
        return [get_stable_content(response) for response in responses]

    return get_content


@pytest.mark.parametrize(("extreme_mean", "limit"), [(5.0, 4.5), (1.0, 1.5)])
def test_unanimous_team_looks_like_one_at_the_limit(get_released_content, extreme_mean, limit):
    assert get_released_content(mean=extreme_mean) == get_released_content(mean=limit)


def test_mean_within_the_limits_changes_the_content(get_released_content):
    assert get_released_content(mean=4.4) != get_released_content(mean=4.5)


def test_suppressed_team_changes_no_released_figure(get_released_content):
    content = get_released_content(suppressed_count=4, suppressed_mean=5.0)

    assert content == get_released_content(suppressed_count=0)
