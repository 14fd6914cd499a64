from datetime import UTC, datetime, time, timedelta

from submissions.models import Submission
from testing.intake import create_company_payload, post_submission


def test_second_submission_of_a_team_takes_one_query(team_code, django_assert_num_queries):
    post_submission(create_company_payload(team_code))
    payload = create_company_payload(team_code)

    with django_assert_num_queries(1):
        post_submission(payload)

    assert Submission.objects.filter(team_code=team_code).count() == 2


def test_cached_team_code_still_needs_its_organization_code(team_code):
    post_submission(create_company_payload(team_code))

    response = post_submission(create_company_payload(team_code, orgCode="AAAAAA"))

    assert response.status_code == 422


def test_code_used_just_before_closing_is_unknown_just_after(survey, team_code, time_machine):
    time_machine.move_to(datetime.combine(survey.closes_on, time(23, 59), UTC))
    assert post_submission(create_company_payload(team_code)).status_code == 201

    time_machine.shift(timedelta(minutes=2))

    assert post_submission(create_company_payload(team_code)).status_code == 422
