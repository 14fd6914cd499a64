from datetime import date

import pytest
from django.db import DatabaseError, connection

from research.models import Snapshot
from research.services import ERASE_BATCH_SIZE, create_snapshot
from submissions.models import Submission
from testing.concurrency import call_concurrently
from testing.reports import create_research_submissions, create_submissions

pytestmark = pytest.mark.django_db


def test_4_submissions_release_nothing_and_are_kept():
    create_research_submissions(4)

    assert create_snapshot() is None
    assert Submission.objects.count() == 4


def test_snapshot_holds_the_mean_and_the_sample_standard_deviation():
    for mean in [1, 2, 3, 4, 4.75]:
        create_research_submissions(1, self_efficacy=mean)

    create_snapshot()

    snapshot = Snapshot.objects.get()
    assert snapshot.means["self_efficacy"] == "2.95"
    assert snapshot.standard_deviations["self_efficacy"] == "1.50"


def test_snapshot_covers_the_first_to_the_last_month():
    create_research_submissions(3, month="2025-02")
    create_research_submissions(2, month="2024-11")

    snapshot = create_snapshot()

    assert (snapshot.first_month, snapshot.last_month) == (date(2024, 11, 1), date(2025, 2, 1))


def test_submission_is_in_one_snapshot_only():
    create_research_submissions(ERASE_BATCH_SIZE + 1)
    create_snapshot()
    create_research_submissions(5)

    assert create_snapshot().submission_count == 5


def test_company_submissions_are_neither_counted_nor_deleted(team_code):
    create_submissions(team_code, 3)
    create_research_submissions(5)

    assert create_snapshot().submission_count == 5
    assert team_code.submissions.count() == 3


def test_submission_that_arrives_after_the_read_is_kept():
    create_research_submissions(5)

    def insert_before_erasure(execute, sql, params, many, context):
        if sql.startswith("UPDATE"):
            create_research_submissions(1, month="2025-04")
        return execute(sql, params, many, context)

    with connection.execute_wrapper(insert_before_erasure):
        create_snapshot()

    assert Submission.objects.get().month == "2025-04"


def test_failure_part_way_deletes_no_submission():
    create_research_submissions(5)

    def fail_on_insert(execute, sql, params, many, context):
        if sql.startswith("INSERT"):
            raise DatabaseError
        return execute(sql, params, many, context)

    with connection.execute_wrapper(fail_on_insert), pytest.raises(DatabaseError):
        create_snapshot()

    assert Submission.objects.count() == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_calls_create_one_snapshot():
    create_research_submissions(3000)

    call_concurrently(create_snapshot, thread_count=4)

    assert Snapshot.objects.get().submission_count == 3000
