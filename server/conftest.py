from datetime import timedelta

import pytest
from django.core.cache import caches
from django.utils import timezone

from organizations.models import Organization, Role
from reports.services import create_reports
from testing.accounts import create_signed_in_client
from testing.reports import create_closed_survey, create_open_survey, create_submissions


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def organization(db):
    return Organization.objects.create(name="Acme")


@pytest.fixture
def team(organization):
    return organization.teams.create(name="Support")


@pytest.fixture
def survey(team):
    return create_open_survey(team.organization)


@pytest.fixture
def team_code(survey, team):
    return survey.team_codes.get(team=team)


@pytest.fixture
def close_survey(survey, time_machine):
    """A function that moves the clock past the survey's closing date."""
    return lambda: time_machine.move_to(timezone.now() + timedelta(days=15))


@pytest.fixture
def closed_survey(team):
    """A survey that closed yesterday and awaits its reports."""
    return create_closed_survey(team.organization)


@pytest.fixture
def create_team_report(team):
    """A function that finalizes a new survey with the team's submissions, and returns it."""

    def create_report(*, count=5, days_ago=1, **means):
        survey = create_closed_survey(team.organization, days_ago=days_ago)
        create_submissions(survey.team_codes.get(team=team), count, **means)
        create_reports(survey=survey)
        return survey

    return create_report


@pytest.fixture
def coordinator_client(organization):
    return create_signed_in_client(organization=organization, role=Role.COORDINATOR)


@pytest.fixture
def researcher_client(db):
    return create_signed_in_client(permission="use_snapshots")
