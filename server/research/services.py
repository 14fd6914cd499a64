from datetime import date

from django.db import transaction

from reports.anonymity import is_releasable, round_half_up
from research.models import Snapshot
from research.moments import RunningMoments
from research.selectors import get_pending_submissions
from submissions.catalog import SCALES
from submissions.models import Submission, erase_submissions

ERASE_BATCH_SIZE = 900


@transaction.atomic
def create_snapshot() -> Snapshot | None:
    """Replace the pending research submissions with a snapshot, if there are enough."""
    keys: list[int] = []
    months: set[str] = set()
    moments = {scale.id: RunningMoments() for scale in SCALES}
    # Locking in key order serializes concurrent calls: the later one waits at the first shared
    # row, and then skips the rows that the earlier one has erased.
    rows = get_pending_submissions().select_for_update().order_by("pk")
    for key, month, scale_means in rows.values_list("pk", "month", "scale_means").iterator():
        keys.append(key)
        months.add(month)
        for scale_id, scale_moments in moments.items():
            scale_moments.add(scale_means[scale_id])
    if not is_releasable(len(keys)):
        return None

    _erase_by_key(keys)
    return Snapshot.objects.create(
        first_month=date.fromisoformat(f"{min(months)}-01"),
        last_month=date.fromisoformat(f"{max(months)}-01"),
        submission_count=len(keys),
        means={
            scale_id: round_half_up(scale_moments.mean, decimal_count=2)
            for scale_id, scale_moments in moments.items()
        },
        standard_deviations={
            scale_id: round_half_up(scale_moments.standard_deviation, decimal_count=2)
            for scale_id, scale_moments in moments.items()
        },
    )


def _erase_by_key(keys: list[int]) -> None:
    """Erase by key, so that a submission that arrived after the read stays pending."""
    for start in range(0, len(keys), ERASE_BATCH_SIZE):
        erase_submissions(Submission.objects.filter(pk__in=keys[start : start + ERASE_BATCH_SIZE]))
