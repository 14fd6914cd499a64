from dataclasses import dataclass

from django.db.models import Count, QuerySet, Sum
from django.utils import timezone

from organizations.models import Organization, Survey, TeamCode
from reports.anonymity import coarsen_count, describe_coarse_count
from reports.selectors import get_finalized_surveys


@dataclass(frozen=True)
class Participation:
    survey: Survey
    coarse_count: int

    @property
    def count_text(self) -> str:
        return describe_coarse_count(self.coarse_count)

    @property
    def remaining_day_count(self) -> int:
        return (self.survey.closes_on - timezone.localdate()).days + 1


def get_participations(*, organization: Organization) -> list[Participation]:
    """Return the organization's totals for each survey that is not finalized, oldest first."""
    surveys = organization.surveys.filter(is_finalized=False).annotate(
        submission_count=Count("team_codes__submissions")
    )
    return [
        Participation(survey, coarsen_count(survey.submission_count))
        for survey in surveys.order_by("closes_on")
    ]


def get_survey_history(*, organization: Organization) -> QuerySet[Survey]:
    """Return the finalized surveys, newest first, with totals that come from reports only."""
    return (
        get_finalized_surveys(organization=organization)
        .annotate(
            team_count=Count("team_codes"),
            report_count=Count("team_codes__report"),
            submission_count=Sum("team_codes__report__submission_count", default=0),
        )
        .order_by("-closes_on")
    )


def get_team_codes(*, survey: Survey) -> QuerySet[TeamCode]:
    return survey.team_codes.select_related("team").order_by("team__name")
