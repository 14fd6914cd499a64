import hashlib
from collections.abc import Mapping

from django.db import transaction

from organizations.selectors import find_open_team_code
from submissions.models import Receipt, Submission, Target


class UnknownCodeError(Exception):
    """organization_code and team_code identify no team in an open survey."""


@transaction.atomic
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
    _, is_new = Receipt.objects.get_or_create(digest=calculate_receipt_digest(submission_id))
    if not is_new:
        return

    submission = Submission(target=target, month=month, scale_means=scale_means)
    if target == Target.COMPANY:
        submission.team_code = find_open_team_code(
            organization_code=organization_code, team_code=team_code
        )
        if submission.team_code is None:
            raise UnknownCodeError
    submission.save(force_insert=True)


def calculate_receipt_digest(submission_id: str) -> int:
    """Hash submission_id to 64 bits. Among a million receipts, it collides at odds of 5e-14."""
    digest = hashlib.blake2b(submission_id.encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)
