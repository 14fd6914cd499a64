import hashlib
from collections.abc import Mapping

from django.db import transaction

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
    if target == Target.RESEARCH:
        _insert_unless_stored(submission)
        return

    codes = {"organization_code": organization_code, "team_code": team_code}
    submission.team_code_id = find_cached_team_code_id(**codes)
    if submission.team_code_id is not None:
        _insert_unless_stored(submission)
        return

    with transaction.atomic():
        submission.team_code_id = find_open_team_code_id(**codes)
        if submission.team_code_id is not None:
            _insert_unless_stored(submission)
        elif not Submission.including_erased.filter(pk=key).exists():
            raise UnknownCodeError


def _insert_unless_stored(submission: Submission) -> None:
    # With a caught IntegrityError instead, PostgreSQL would log each retry with its time.
    Submission.objects.bulk_create([submission], ignore_conflicts=True)


def calculate_submission_key(submission_id: str) -> int:
    """Hash submission_id to 64 bits. Among a million keys, it collides at odds of 5e-14."""
    digest = hashlib.blake2b(submission_id.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
