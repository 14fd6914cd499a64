"""Builds submissions and reports without going through the intake."""

from datetime import timedelta

from django.utils import timezone

from organizations.models import Organization, Survey, TeamCode
from submissions.catalog import SCALES, WORKING_CONDITION_SCALES
from submissions.models import Submission, Target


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
