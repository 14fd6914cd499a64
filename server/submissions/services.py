import hashlib
from collections.abc import Mapping

from django.db import transaction

from organizations.selectors import find_cached_team_code_id, find_open_team_code_id
from submissions.inserts import insert_unless_stored, is_key_stored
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
        insert_unless_stored(submission)
        return

    with transaction.atomic():
        submission.team_code_id = find_open_team_code_id(**codes)
        if submission.team_code_id is not None:
            insert_unless_stored(submission)
        elif not is_key_stored(key):
            raise UnknownCodeError


def calculate_submission_key(submission_id: str) -> int:
    """Hash submission_id to 64 bits. Among a million keys, it collides at odds of 5e-14."""
    digest = hashlib.blake2b(submission_id.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
