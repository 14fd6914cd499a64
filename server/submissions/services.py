import hashlib
from collections.abc import Mapping
from typing import Any

from django.db import connection, transaction

from organizations.selectors import find_open_team_code_id
from submissions.models import Receipt, Submission, Target


class UnknownCodeError(Exception):
    """organization_code and team_code identify no team in an open survey."""


def store_submission(
    *,
    submission_id: str,
    target: str,
    month: str,
    scale_means: Mapping[str, float],
    organization_code: str = "",
    team_code: str = "",
) -> None:
    """Store a submission, unless one with this submission_id was ever stored.

    The receipt is checked before the codes, so a retry also succeeds after its survey has
    closed. UnknownCodeError rolls the receipt back, so the ID stays usable.
    """
    digest = calculate_receipt_digest(submission_id)
    submission = Submission(target=target, month=month, scale_means=scale_means)
    # SQLite has one write lock, so the work in this block limits the throughput of all workers.
    with transaction.atomic():
        if not _insert_receipt(digest):
            return
        if target == Target.COMPANY:
            submission.team_code_id = find_open_team_code_id(
                organization_code=organization_code, team_code=team_code
            )
            if submission.team_code_id is None:
                raise UnknownCodeError
        submission.save(force_insert=True)


def _insert_receipt(digest: int) -> bool:
    """Return False if a receipt with this digest exists.

    The insert ignores a conflict, because PostgreSQL logs each constraint violation with its
    time. bulk_create() does not return its row count, so a wrapper reads it from the cursor.
    """
    row_counts: list[int] = []

    def record_row_count(execute: Any, sql: str, params: Any, many: bool, context: Any) -> Any:
        result = execute(sql, params, many, context)
        row_counts.append(context["cursor"].rowcount)
        return result

    with connection.execute_wrapper(record_row_count):
        Receipt.objects.bulk_create([Receipt(digest=digest)], ignore_conflicts=True)
    [row_count] = row_counts
    return row_count == 1


def calculate_receipt_digest(submission_id: str) -> int:
    """Hash submission_id to 64 bits. Among a million receipts, it collides at odds of 5e-14."""
    digest = hashlib.blake2b(submission_id.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
