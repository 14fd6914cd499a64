from datetime import timedelta

import pytest
from django.contrib.auth.models import Permission
from django.core.cache import cache
from django.test import Client
from django.utils import timezone

from accounts.models import User
from organizations.models import Membership, Organization, Role
from organizations.services import start_survey
from reports.services import create_reports
from testing.reports import create_closed_survey, create_submissions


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


@pytest.fixture
def closed_survey(team):
    """A survey that closed yesterday and awaits its reports."""
    return create_closed_survey(team.organization)


@pytest.fixture
def create_team_report(team):
    """A function that finalizes a new survey with the team's submissions, and returns it."""

    def create(*, count=5, days_ago=1, **means):
        survey = create_closed_survey(team.organization, days_ago=days_ago)
        create_submissions(survey.team_codes.get(team=team), count, **means)
        create_reports(survey=survey)
        return survey

    return create


@pytest.fixture
def create_client(db):
    """A function that returns the client of a new signed-in user with the given membership."""

    def create(*, permission=None, **membership):
        user = User.objects.create_user(f"user{User.objects.count()}@example.org")
        if membership:
            Membership.objects.create(user=user, **membership)
        if permission:
            user.user_permissions.add(Permission.objects.get(codename=permission))
        client = Client()
        client.force_login(user)
        return client

    return create


@pytest.fixture
def coordinator_client(create_client, organization):
    return create_client(organization=organization, role=Role.COORDINATOR)


@pytest.fixture
def researcher_client(create_client):
    return create_client(permission="use_snapshots")
