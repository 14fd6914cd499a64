from collections.abc import Iterable, Iterator, Mapping
from typing import Any

from django.db import transaction
from django.db.models import Avg, Count, FloatField, QuerySet
from django.db.models.fields.json import KT
from django.db.models.functions import Cast
from django.utils import timezone

from organizations.models import Survey
from reports.anonymity import coarsen_mean, is_releasable
from reports.models import Report
from submissions.catalog import WORKING_CONDITION_SCALES
from submissions.models import Submission, erase_submissions


@transaction.atomic
def create_reports(*, survey: Survey) -> bool:
    """Replace a closed survey's submissions with a report for each team that has enough.

    Return False, and change nothing, if the survey is still open or already finalized.
    """
    # This update locks the survey's row, which excludes the intake and concurrent calls.
    updated_count = Survey.objects.filter(
        pk=survey.pk, is_finalized=False, closes_on__lt=timezone.localdate()
    ).update(is_finalized=True)
    if updated_count == 0:
        return False

    submissions = Submission.objects.filter(team_code__in=survey.team_codes.all())
    Report.objects.bulk_create(_aggregate_by_team(submissions))
    erase_submissions(submissions)
    return True


def _aggregate_by_team(submissions: QuerySet[Submission]) -> Iterator[Report]:
    """Aggregate in the database, so that memory use grows with teams, not with submissions."""
    averages = {
        scale.id: Avg(Cast(KT(f"scale_means__{scale.id}"), FloatField()))
        for scale in WORKING_CONDITION_SCALES
    }
    rows: Iterable[Mapping[str, Any]] = submissions.values("team_code").annotate(
        submission_count=Count("*"), **averages
    )
    for row in rows:
        if is_releasable(row["submission_count"]):
            yield Report(
                team_code_id=row["team_code"],
                submission_count=row["submission_count"],
                scale_means={scale_id: coarsen_mean(row[scale_id]) for scale_id in averages},
            )
