import hashlib
from collections.abc import Mapping

from django.conf import settings
from django.db import DEFAULT_DB_ALIAS, transaction

from organizations.selectors import find_cached_team_code_id, find_open_team_code_id
from submissions.models import Submission, Target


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

    A repeated submission_id succeeds whatever its codes, so also after its survey has closed.
    """
    key = calculate_submission_key(submission_id)
    submission = Submission(id=key, target=target, month=month, scale_means=scale_means)
    codes = {"organization_code": organization_code, "team_code": team_code}
    if target == Target.COMPANY:
        submission.team_code_id = find_cached_team_code_id(**codes)
    if target == Target.RESEARCH or submission.team_code_id is not None:
        _insert_unless_stored(submission, settings.INSERT_DATABASE_ALIAS)
        return

    with transaction.atomic():
        submission.team_code_id = find_open_team_code_id(**codes)
        if submission.team_code_id is not None:
            _insert_unless_stored(submission, DEFAULT_DB_ALIAS)
        elif not Submission.including_erased.filter(pk=key).exists():
            raise UnknownCodeError


def _insert_unless_stored(submission: Submission, database_alias: str) -> None:
    # With a caught IntegrityError instead, PostgreSQL would log each retry with its time.
    submissions = Submission.including_erased.db_manager(database_alias)
    submissions.bulk_create([submission], ignore_conflicts=True)


def calculate_submission_key(submission_id: str) -> int:
    """Hash submission_id to 64 bits. Among a million keys, it collides at odds of 5e-14."""
    digest = hashlib.blake2b(submission_id.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
