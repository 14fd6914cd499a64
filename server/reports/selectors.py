"""Reads reports, never submissions, so a suppressed team cannot affect a figure."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

from django.db.models import QuerySet

from organizations.models import Organization, Survey, Team
from reports.anonymity import coarsen_mean
from reports.models import Report
from reports.scores import Profile
from submissions.catalog import WORKING_CONDITION_SCALES


@dataclass(frozen=True)
class TeamResult:
    """A team's outcome in a finalized survey. report is None for a suppressed team."""

    team: Team
    survey: Survey
    report: Report | None


@dataclass(frozen=True)
class Overview:
    results: Sequence[TeamResult]

    @cached_property
    def reports(self) -> list[Report]:
        return [result.report for result in self.results if result.report is not None]

    @cached_property
    def submission_count(self) -> int:
        return sum(report.submission_count for report in self.reports)

    @cached_property
    def profile(self) -> Profile | None:
        """The reports' means, weighted by their submission counts."""
        if not self.reports:
            return None
        return Profile.from_means(
            {scale.id: self._calculate_mean(scale.id) for scale in WORKING_CONDITION_SCALES}
        )

    def _calculate_mean(self, scale_id: str) -> Decimal:
        total = sum(report.means[scale_id] * report.submission_count for report in self.reports)
        return coarsen_mean(total / self.submission_count)


def get_finalized_surveys(*, organization: Organization) -> QuerySet[Survey]:
    return organization.surveys.filter(is_finalized=True)


def get_finalized_team_surveys(*, team: Team) -> QuerySet[Survey]:
    return get_finalized_surveys(organization=team.organization).filter(team_codes__team=team)


def get_overview(*, survey: Survey) -> Overview:
    team_codes = survey.team_codes.select_related("team", "report").order_by("team__name")
    return Overview(
        [TeamResult(code.team, survey, getattr(code, "report", None)) for code in team_codes]
    )


def find_report(*, team: Team, survey: Survey) -> Report | None:
    return Report.objects.filter(team_code__team=team, team_code__survey=survey).first()


def find_previous_report(*, team: Team, survey: Survey) -> Report | None:
    """Return the team's latest report before survey, skipping surveys that suppressed it."""
    return (
        Report.objects.select_related("team_code__survey")
        .filter(team_code__team=team, team_code__survey__closes_on__lt=survey.closes_on)
        .order_by("team_code__survey__closes_on")
        .last()
    )
