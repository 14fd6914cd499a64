from datetime import UTC, datetime, time, timedelta

from organizations.services import create_missing_team_codes
from submissions.models import Submission
from testing.intake import create_company_payload, post_submission


def add_team(organization):
    team = organization.teams.create(name="Sales")
    create_missing_team_codes(organization=organization)
    return team.codes.get()


def test_second_submission_of_a_team_takes_one_query(team_code, django_assert_num_queries):
    post_submission(create_company_payload(team_code))
    payload = create_company_payload(team_code)

    with django_assert_num_queries(1):
        post_submission(payload)

    assert Submission.objects.filter(team_code=team_code).count() == 2


def test_one_submission_caches_the_codes_of_all_teams(team_code, django_assert_num_queries):
    other_team_code = add_team(team_code.survey.organization)
    post_submission(create_company_payload(team_code))
    payload = create_company_payload(other_team_code)

    with django_assert_num_queries(1):
        post_submission(payload)

    assert Submission.objects.filter(team_code=other_team_code).count() == 1


def test_team_added_after_caching_is_accepted(team_code):
    post_submission(create_company_payload(team_code))
    new_team_code = add_team(team_code.survey.organization)

    post_submission(create_company_payload(new_team_code))

    assert Submission.objects.filter(team_code=new_team_code).count() == 1


def test_cached_team_code_still_needs_its_organization_code(team_code):
    post_submission(create_company_payload(team_code))

    response = post_submission(create_company_payload(team_code, orgCode="AAAAAA"))

    assert response.status_code == 422


def test_codes_are_cached_on_the_closing_date(
    survey, team_code, time_machine, django_assert_num_queries
):
    time_machine.move_to(datetime.combine(survey.closes_on, time(22, 30), UTC))
    post_submission(create_company_payload(team_code))
    payload = create_company_payload(team_code)

    with django_assert_num_queries(1):
        assert post_submission(payload).status_code == 201


def test_cached_code_is_unknown_after_closing(survey, team_code, time_machine):
    time_machine.move_to(datetime.combine(survey.closes_on, time(22, 59), UTC))
    assert post_submission(create_company_payload(team_code)).status_code == 201

    time_machine.shift(timedelta(minutes=62))

    assert post_submission(create_company_payload(team_code)).status_code == 422


def test_code_used_just_before_closing_is_unknown_just_after(survey, team_code, time_machine):
    time_machine.move_to(datetime.combine(survey.closes_on, time(23, 59), UTC))
    assert post_submission(create_company_payload(team_code)).status_code == 201

    time_machine.shift(timedelta(minutes=2))

    assert post_submission(create_company_payload(team_code)).status_code == 422
