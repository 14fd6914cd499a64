from datetime import timedelta

import pytest
from django.db import DatabaseError, connection
from django.utils import timezone

from organizations.models import Role, Survey
from reports.models import Report
from reports.services import create_reports
from submissions.models import Submission
from testing.accounts import create_signed_in_client
from testing.concurrency import call_concurrently
from testing.intake import create_company_payload, post_submission
from testing.reports import create_closed_survey, create_research_submissions, create_submissions


def test_4_submissions_release_nothing(create_team_report):
    create_team_report(count=4)

    assert not Report.objects.exists()


def test_5_submissions_release_a_report(create_team_report):
    create_team_report(count=5)

    assert Report.objects.get().submission_count == 5


@pytest.mark.parametrize(
    ("means", "expected_mean"),
    [
        ([1, 2, 3, 4, 4.5], "2.9"),
        ([3.25] * 5, "3.3"),
        ([3, 3, 3, 3, 3.75], "3.2"),
        ([2.45] * 7, "2.5"),
        ([1] * 5, "1.5"),
        ([5] * 5, "4.5"),
    ],
)
def test_mean_is_stored_clamped_and_rounded_half_up(closed_survey, means, expected_mean):
    for mean in means:
        create_submissions(closed_survey.team_codes.get(), 1, autonomy=mean)

    create_reports(survey=closed_survey)

    assert Report.objects.get().scale_means["autonomy"] == expected_mean


def test_each_team_is_aggregated_separately(organization, team):
    other_team = organization.teams.create(name="Sales")
    survey = create_closed_survey(organization)
    create_submissions(survey.team_codes.get(team=team), 5, autonomy=2)
    create_submissions(survey.team_codes.get(team=other_team), 6, autonomy=4)

    create_reports(survey=survey)

    means = {report.team_code.team: report.means["autonomy"] for report in Report.objects.all()}
    assert means == {team: 2, other_team: 4}


def test_nothing_is_released_on_the_closing_date(survey, team_code, time_machine):
    create_submissions(team_code, 5)
    time_machine.move_to(timezone.now() + timedelta(days=14))

    assert create_reports(survey=survey) is False
    assert not Report.objects.exists()


@pytest.mark.parametrize("count", [4, 5])
def test_submissions_of_the_survey_are_deleted(create_team_report, count):
    create_team_report(count=count)

    assert not Submission.objects.exists()


def test_other_submissions_are_kept(team_code, create_team_report):
    create_submissions(team_code, 2)
    create_research_submissions(1)

    create_team_report()

    assert Submission.objects.count() == 3


def test_retry_after_report_creation_is_accepted_but_not_stored(survey, team_code, close_survey):
    payload = create_company_payload(team_code)
    post_submission(payload)
    close_survey()
    create_reports(survey=survey)

    assert post_submission(payload).status_code == 201
    assert not Submission.objects.exists()


def test_second_call_changes_no_report(create_team_report):
    survey = create_team_report()
    expected_rows = list(Report.objects.values())

    assert create_reports(survey=survey) is False
    assert list(Report.objects.values()) == expected_rows


@pytest.mark.parametrize("failing_statement", ["INSERT", 'UPDATE "submissions_submission"'])
def test_failure_part_way_changes_nothing(closed_survey, failing_statement):
    create_submissions(closed_survey.team_codes.get(), 5)

    def fail_after_statement(execute, sql, params, many, context):
        result = execute(sql, params, many, context)
        if sql.startswith(failing_statement):
            raise DatabaseError
        return result

    with connection.execute_wrapper(fail_after_statement), pytest.raises(DatabaseError):
        create_reports(survey=closed_survey)

    assert Submission.objects.count() == 5
    assert not Report.objects.exists()
    assert not Survey.objects.get().is_finalized


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_create_each_report_once(organization, closed_survey):
    create_submissions(closed_survey.team_codes.get(), 5)
    clients = [
        create_signed_in_client(organization=organization, role=Role.COORDINATOR) for _ in range(4)
    ]

    responses = call_concurrently(
        lambda: clients.pop().post(f"/surveys/{closed_survey.pk}/reports/"), thread_count=4
    )

    assert {response.url for response in responses} == {f"/reports/{closed_survey.pk}/"}
    assert Report.objects.get().submission_count == 5


def test_no_submission_is_loaded_into_memory(closed_survey, monkeypatch):
    create_submissions(closed_survey.team_codes.get(), 5)
    monkeypatch.setattr(Submission, "from_db", lambda *_: pytest.fail("Loaded a Submission."))

    assert create_reports(survey=closed_survey) is True
