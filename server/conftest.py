from datetime import timedelta

import pytest
from django.core.cache import cache
from django.utils import timezone

from organizations.models import Organization
from organizations.services import start_survey


@pytest.fixture(autouse=True)
def _reset_rate_limit():
    cache.clear()


@pytest.fixture
def organization(db):
    return Organization.objects.create(name="Acme")


@pytest.fixture
def team(organization):
    return organization.teams.create(name="Support")


@pytest.fixture
def survey(team):
    """An open survey that closes in 14 days."""
    closes_on = timezone.localdate() + timedelta(days=14)
    return start_survey(organization=team.organization, closes_on=closes_on)


@pytest.fixture
def team_code(survey, team):
    return survey.team_codes.get(team=team)


@pytest.fixture
def close_survey(survey, time_machine):
    """A function that moves the clock past the survey's closing date."""
    return lambda: time_machine.move_to(timezone.now() + timedelta(days=15))
