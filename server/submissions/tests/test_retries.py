from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import DatabaseError, connection, transaction

from organizations.models import Survey
from submissions.models import Submission, erase_submissions
from testing.concurrency import call_and_disconnect, call_concurrently
from testing.intake import create_company_payload, create_research_payload, post_submission

pytestmark = pytest.mark.django_db


def test_repeated_submission_id_neither_adds_nor_changes_a_row():
    payload = create_research_payload(month="2025-01")
    post_submission(payload)

    response = post_submission({**payload, "month": "2025-02"})

    assert response.status_code == 201
    assert Submission.objects.get().month == "2025-01"


def test_retry_succeeds_after_the_survey_has_closed(team_code, close_survey):
    payload = create_company_payload(team_code)
    post_submission(payload)
    close_survey()

    assert post_submission(payload).status_code == 201
    assert Submission.objects.count() == 1


def test_retry_of_a_consumed_submission_is_not_stored_again():
    payload = create_research_payload()
    post_submission(payload)
    erase_submissions(Submission.objects.all())

    assert post_submission(payload).status_code == 201
    assert not Submission.objects.exists()


def test_submission_id_stays_usable_after_an_unknown_code(team_code):
    payload = create_company_payload(team_code)
    post_submission({**payload, "teamCode": "AAAAAAAA"})

    post_submission(payload)

    assert Submission.objects.count() == 1


def test_submission_id_stays_usable_after_a_failed_write():
    def raise_database_error(*args, **kwargs):
        raise DatabaseError

    payload = create_research_payload()
    with (
        pytest.raises(DatabaseError),
        transaction.atomic(),
        connection.execute_wrapper(raise_database_error),
    ):
        post_submission(payload)

    post_submission(payload)

    assert Submission.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_submission_id_store_one_row(team_code):
    payload = create_company_payload(team_code)

    responses = call_concurrently(lambda: post_submission(payload), thread_count=8)

    assert {response.status_code for response in responses} == {201}
    assert Submission.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_submission_that_races_with_finalization_is_refused(team_code):
    payload = create_company_payload(team_code)

    with ThreadPoolExecutor() as executor, transaction.atomic():
        Survey.objects.update(is_finalized=True)
        request = executor.submit(call_and_disconnect, lambda: post_submission(payload))
        # Without the lock on the survey row, the request would be stored during this wait.
        wait([request], timeout=0.5)

    assert request.result().status_code == 422
    assert not Submission.objects.exists()
