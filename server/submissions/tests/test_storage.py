import json
import logging

import pytest
from django.db import connection

from submissions.models import Submission, erase_submissions
from testing.intake import create_company_payload, create_research_payload, post_submission
from testing.reports import create_open_survey, create_organization

pytestmark = pytest.mark.django_db


def test_response_repeats_the_submission_id():
    payload = create_research_payload()

    response = post_submission(payload)

    assert response.status_code == 201
    assert response.json() == {"submissionId": payload["submissionId"]}


def test_research_submission_is_stored_with_the_payload_fields_only():
    payload = create_research_payload()

    post_submission(payload)

    row = Submission.objects.values().get()
    assert row == {
        "id": row["id"],
        "target": "research",
        "month": payload["month"],
        "scale_means": payload["scaleMeans"],
        "team_code_id": None,
    }


def test_company_submission_is_stored_for_its_team_and_survey(team_code):
    response = post_submission(create_company_payload(team_code))

    assert response.status_code == 201
    assert Submission.objects.get().team_code == team_code


def test_erased_submission_keeps_only_its_key(team_code):
    post_submission(create_company_payload(team_code))

    erase_submissions(Submission.objects.all())

    row = Submission.including_erased.values().get()
    assert [column for column, value in row.items() if value] == ["id"]


def test_each_team_code_selects_its_own_team():
    team_codes = create_open_survey(create_organization(team_count=3)).team_codes.all()

    for team_code in team_codes:
        post_submission(create_company_payload(team_code))

    assert [team_code.submissions.count() for team_code in team_codes] == [1, 1, 1]


def test_stored_means_keep_neither_key_order_nor_number_format():
    scale_ids = list(create_research_payload()["scaleMeans"])

    post_submission(create_research_payload(scaleMeans=dict.fromkeys(scale_ids, 3)))
    post_submission(create_research_payload(scaleMeans=dict.fromkeys(reversed(scale_ids), 3.0)))

    first, second = Submission.objects.all()
    assert json.dumps(first.scale_means) == json.dumps(second.scale_means)


def test_primary_keys_do_not_follow_arrival_order():
    months = [f"{year}-01" for year in range(2005, 2025)]

    for month in months:
        post_submission(create_research_payload(month=month))

    assert list(Submission.objects.order_by("pk").values_list("month", flat=True)) != months


@pytest.mark.skipif(connection.vendor != "sqlite", reason="Only SQLite has a rowid.")
def test_sqlite_rowid_is_the_primary_key():
    post_submission(create_research_payload())

    with connection.cursor() as cursor:
        cursor.execute("SELECT rowid FROM submissions_submission")
        assert cursor.fetchall() == [(Submission.objects.get().pk,)]


def test_stored_and_refused_submissions_are_not_logged(team_code, caplog):
    caplog.set_level(logging.INFO)

    post_submission(create_company_payload(team_code))
    post_submission(create_company_payload(team_code, teamCode="unknown"))

    assert caplog.records == []


def test_response_sets_no_cookie():
    assert not post_submission(create_research_payload()).cookies
