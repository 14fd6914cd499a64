"""Builds organizations, surveys, submissions and reports without going through the intake."""

from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string

from organizations.models import Organization, Survey, Team, TeamCode
from organizations.services import start_survey
from reports.models import Report
from submissions.catalog import SCALES, WORKING_CONDITION_SCALES
from submissions.models import Submission, Target


def create_organization(*, team_count: int) -> Organization:
    organization = Organization.objects.create(name=get_random_string(12))
    Team.objects.bulk_create(
        Team(organization=organization, name=f"Team {index}") for index in range(team_count)
    )
    return organization


def create_organization_with_surveys(*, team_count: int) -> Organization:
    """Create an organization with a finalized, a closed and an open survey."""
    organization = create_organization(team_count=team_count)
    finalized_survey = create_closed_survey(organization, days_ago=100)
    organization.surveys.update(is_finalized=True)
    means = {scale.id: "3.0" for scale in WORKING_CONDITION_SCALES}
    # Every second team is suppressed.
    Report.objects.bulk_create(
        Report(team_code=team_code, submission_count=5, scale_means=means)
        for team_code in list(finalized_survey.team_codes.all())[::2]
    )
    create_closed_survey(organization)
    create_open_survey(organization)
    return organization


def create_open_survey(organization: Organization) -> Survey:
    """Start a survey that closes in 14 days."""
    closes_on = timezone.localdate() + timedelta(days=14)
    return start_survey(organization=organization, closes_on=closes_on)


def create_closed_survey(organization: Organization, *, days_ago: int = 1) -> Survey:
    closes_on = timezone.localdate() - timedelta(days=days_ago)
    survey = organization.surveys.create(
        started_on=closes_on - timedelta(days=14), closes_on=closes_on
    )
    TeamCode.objects.bulk_create(
        TeamCode(survey=survey, team=team) for team in organization.teams.all()
    )
    return survey


def create_submissions(
    team_code: TeamCode, count: int, default_mean: float = 3.0, **means: float
) -> None:
    scale_means = {scale.id: default_mean for scale in WORKING_CONDITION_SCALES} | means
    Submission.objects.bulk_create(
        Submission(
            target=Target.COMPANY, month="2025-03", team_code=team_code, scale_means=scale_means
        )
        for _ in range(count)
    )


def create_research_submissions(count: int, month: str = "2025-03", **means: float) -> None:
    scale_means = {scale.id: 3.0 for scale in SCALES} | means
    Submission.objects.bulk_create(
        Submission(target=Target.RESEARCH, month=month, scale_means=scale_means)
        for _ in range(count)
    )
