"""Kills gunicorn while clients send and retry. SIGKILL does not simulate a power failure."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import suppress
from http.client import HTTPException
from itertools import islice

import pytest
from django.db import connection

from submissions.models import Submission
from testing.intake import create_company_payload, create_research_payload
from testing.server import create_listener, get_database_url, run_server, send_submission

pytestmark = pytest.mark.django_db(transaction=True)

KILL_COUNT = 3
RESPONSES_PER_KILL = 40
PAYLOAD_COUNT = 200
CLIENT_COUNT = 8
TIMEOUT_SECONDS = 120


@pytest.fixture
def payloads(team_code):
    """Payloads for both targets. A distinct mean identifies the row of each."""
    payloads = [
        create_company_payload(team_code) if index % 2 else create_research_payload()
        for index in range(PAYLOAD_COUNT)
    ]
    for index, payload in enumerate(payloads):
        payload["scaleMeans"]["autonomy"] = 1 + index / PAYLOAD_COUNT
    # With no other connection open, each restart must recover SQLite's write-ahead log.
    connection.close()
    return payloads


def send_with_retries(listeners, payload, first_index):
    """Return the status and the retry count. Each retry goes to the next listener."""
    for retry_count in range(KILL_COUNT + 1):
        listener = listeners[(first_index + retry_count) % len(listeners)]
        with suppress(ConnectionError, HTTPException):
            return send_submission(listener, payload), retry_count
    pytest.fail(f"No response after {KILL_COUNT} retries.")


def send_during_kills(payloads, killed_listener, *other_listeners):
    executor = ThreadPoolExecutor(CLIENT_COUNT)
    futures = [
        executor.submit(send_with_retries, [killed_listener, *other_listeners], payload, index)
        for index, payload in enumerate(payloads)
    ]
    results = (future.result() for future in as_completed(futures, TIMEOUT_SECONDS))
    try:
        for response_count in [RESPONSES_PER_KILL] * KILL_COUNT + [None]:
            with run_server(killed_listener, database_url=get_database_url()):
                list(islice(results, response_count))
    finally:
        executor.shutdown(cancel_futures=True)
    return [future.result() for future in futures]


def assert_each_stored_once(payloads, results):
    statuses, retry_counts = zip(*results, strict=True)
    assert set(statuses) == {201}
    assert any(retry_counts), "No kill interrupted a request."
    stored_means = sorted(row.scale_means["autonomy"] for row in Submission.objects.all())
    assert stored_means == [payload["scaleMeans"]["autonomy"] for payload in payloads]


def test_each_201_is_stored_once_when_the_server_is_killed(payloads):
    with create_listener() as listener:
        results = send_during_kills(payloads, listener)

    assert_each_stored_once(payloads, results)


@pytest.mark.skipif(connection.vendor != "postgresql", reason="Several servers need PostgreSQL.")
def test_each_201_is_stored_once_when_one_of_two_servers_is_killed(payloads):
    with (
        create_listener() as killed_listener,
        create_listener() as other_listener,
        run_server(other_listener, database_url=get_database_url()),
    ):
        results = send_during_kills(payloads, killed_listener, other_listener)

    assert_each_stored_once(payloads, results)
