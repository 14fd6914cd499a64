"""Seeds the development database from demo.json. Seeding again adds no row."""

import json
import os
from datetime import timedelta
from pathlib import Path

from demo_submissions import (
    FIRST_SURVEY_OFFSETS,
    SECOND_SURVEY_OFFSETS,
    create_company_submissions,
    create_research_submissions,
)
from django.contrib.auth.models import Permission
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from organizations.models import Membership, Organization, Role, Survey, Team
from organizations.services import start_survey
from reports.services import create_reports
from research.services import create_snapshot
from testing.reports import create_closed_survey

DEMO = json.loads(Path(__file__).with_name("demo.json").read_bytes())
SURVEY_DURATION = timedelta(days=21)


@transaction.atomic
def main() -> None:
    if Organization.objects.filter(code=DEMO["organizationCode"]).exists():
        extend_demo_survey()
    else:
        organization = seed_organization()
        seed_surveys(organization)
        seed_research()
        seed_users(organization)
    print_summary()


def extend_demo_survey() -> None:
    closes_on = timezone.localdate() + SURVEY_DURATION
    Survey.objects.filter(team_codes__code=DEMO["teamCode"], closes_on__lt=closes_on).update(
        closes_on=closes_on
    )


def seed_organization() -> Organization:
    organization = Organization.objects.create(
        code=DEMO["organizationCode"], name=DEMO["organizationName"]
    )
    for team_name in [DEMO["teamName"], *DEMO["otherTeamNames"]]:
        organization.teams.create(name=team_name)
    return organization


def seed_surveys(organization: Organization) -> None:
    """Create two surveys with reports, one that awaits its reports, and an open one."""
    first_survey = create_closed_survey(organization, days_ago=370)
    create_company_submissions(first_survey, FIRST_SURVEY_OFFSETS)
    create_reports(survey=first_survey)

    second_survey = create_closed_survey(organization, days_ago=185)
    create_company_submissions(second_survey, SECOND_SURVEY_OFFSETS)
    create_reports(survey=second_survey)

    create_company_submissions(create_closed_survey(organization, days_ago=2))

    closes_on = timezone.localdate() + SURVEY_DURATION
    open_survey = start_survey(organization=organization, closes_on=closes_on)
    open_survey.team_codes.filter(team__name=DEMO["teamName"]).update(code=DEMO["teamCode"])
    create_company_submissions(open_survey)


def seed_research() -> None:
    today = timezone.localdate()
    create_research_submissions(completed_on=today - timedelta(days=150), count=61)
    create_research_submissions(completed_on=today - timedelta(days=60), count=67)
    create_snapshot()
    create_research_submissions(completed_on=today, count=37)


def seed_users(organization: Organization) -> None:
    team = organization.teams.get(name=DEMO["teamName"])
    second_organization = Organization.objects.create(name=DEMO["secondOrganizationName"])
    second_organization.teams.create(name="Product")

    add_member("coordinator", organization, Role.COORDINATOR)
    add_member("reader", organization, Role.READER)
    add_member("teamReader", organization, Role.READER, team)
    add_member("newCoordinator", second_organization, Role.COORDINATOR)
    create_user("researcher").user_permissions.add(Permission.objects.get(codename="use_snapshots"))
    User.objects.create_superuser(**DEMO["logins"]["operator"])


def add_member(
    login_name: str, organization: Organization, role: Role, team: Team | None = None
) -> None:
    user = create_user(login_name)
    Membership.objects.create(user=user, organization=organization, role=role, team=team)


def create_user(login_name: str) -> User:
    return User.objects.create_user(**DEMO["logins"][login_name])


def print_summary() -> None:
    server_url = f"http://127.0.0.1:{os.environ['LEEWAY_DEV_PORT']}"
    print(f"Reports:           {server_url}/")
    print(f"Admin:             {server_url}/admin/ (operator)")
    print(f"Organisation code: {DEMO['organizationCode']}")
    print(f"Team code:         {DEMO['teamCode']}")
    print(f"Emails:            {os.environ['LEEWAY_DEV_DATA_DIRECTORY']}/mail/")
    for login_name, login in DEMO["logins"].items():
        print(f"Login as {login_name}: {login['email']} / {login['password']}")
