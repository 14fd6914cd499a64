"""Covers the autocommit path, which a test that runs in a transaction does not reach."""

import pytest
from django.db import IntegrityError

from submissions.inserts import insert_unless_stored
from submissions.models import Submission, Target

pytestmark = pytest.mark.django_db(transaction=True)


def create_submission(**overrides):
    fields = {"id": 1, "target": Target.RESEARCH, "month": "2025-01", "scale_means": {}}
    return Submission(**{**fields, **overrides})


def test_stored_key_keeps_its_row():
    insert_unless_stored(create_submission(month="2025-01"))

    insert_unless_stored(create_submission(month="2025-02"))

    assert Submission.objects.get().month == "2025-01"


def test_other_constraint_violation_is_raised():
    with pytest.raises(IntegrityError):
        insert_unless_stored(create_submission(target=Target.COMPANY, team_code_id=404))


def test_failed_insert_does_not_block_the_next():
    with pytest.raises(IntegrityError):
        insert_unless_stored(create_submission(target=Target.COMPANY, team_code_id=404))

    insert_unless_stored(create_submission())

    assert Submission.objects.count() == 1
