"""Seeds the development database from demo.json. Seeding again adds no row."""

import json
import os
from datetime import timedelta
from pathlib import Path

from django.contrib.auth.models import User
from django.db import transaction
from django.utils import timezone

from organizations.models import Organization, TeamCode
from organizations.services import start_survey

DEMO = json.loads(Path(__file__).with_name("demo.json").read_bytes())
REMAINING_SURVEY_DURATION = timedelta(days=21)


def main() -> None:
    with transaction.atomic():
        seed_operator()
        seed_open_survey(seed_organization())
    print_summary()


def seed_operator() -> None:
    login = DEMO["logins"]["operator"]
    if not User.objects.filter(username=login["username"]).exists():
        User.objects.create_superuser(login["username"], password=login["password"])


def seed_organization() -> Organization:
    organization, is_new = Organization.objects.get_or_create(
        code=DEMO["organizationCode"], defaults={"name": DEMO["organizationName"]}
    )
    if is_new:
        for team_name in [DEMO["teamName"], *DEMO["otherTeamNames"]]:
            organization.teams.create(name=team_name)
    return organization


def seed_open_survey(organization: Organization) -> None:
    closes_on = timezone.localdate() + REMAINING_SURVEY_DURATION
    if TeamCode.objects.filter(code=DEMO["teamCode"]).exists():
        # Keeps the demo codes valid in an old development database.
        organization.surveys.filter(
            team_codes__code=DEMO["teamCode"], closes_on__lt=closes_on
        ).update(closes_on=closes_on)
    else:
        survey = start_survey(organization=organization, closes_on=closes_on)
        survey.team_codes.filter(team__name=DEMO["teamName"]).update(code=DEMO["teamCode"])


def print_summary() -> None:
    server_url = f"http://127.0.0.1:{os.environ['LEEWAY_DEV_PORT']}"
    print(f"Server:            {server_url}")
    print(f"Admin:             {server_url}/admin/")
    print(f"Organisation code: {DEMO['organizationCode']}")
    print(f"Team code:         {DEMO['teamCode']}")
    for role, login in DEMO["logins"].items():
        print(f"Login as {role}: {login['username']} / {login['password']}")
