from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from organizations.models import Organization
from organizations.services import start_survey
from submissions.models import Submission
from testing.intake import create_company_payload, post_submission


def assert_unknown_code(response):
    assert (response.status_code, response.content) == (422, b'{"error":"unknown_code"}')
    assert not Submission.including_erased.exists()


@pytest.mark.parametrize("separator", ["", " ", "-", " - ", "\n", "\u00a0", "\u200b", "\u2013"])
def test_codes_ignore_case_spaces_and_dashes(team_code, separator):
    payload = create_company_payload(team_code)
    for field_name in ("orgCode", "teamCode"):
        payload[field_name] = f" {separator.join(payload[field_name].lower())} "

    assert post_submission(payload).status_code == 201


@pytest.mark.parametrize("field_name", ["orgCode", "teamCode"])
@pytest.mark.parametrize(
    "code",
    ["AAAAAA", "AAAAAAAA", "", " ", "%", "ÄÖÜ", "\x00", "\ud800", "A" * 10_000],
    ids=lambda code: ascii(code[:10]),
)
def test_unknown_or_malformed_code_is_refused(team_code, field_name, code):
    assert_unknown_code(post_submission(create_company_payload(team_code, **{field_name: code})))


def test_team_code_of_another_organization_is_refused(team_code):
    other_code = Organization.objects.create(name="Other").code

    assert_unknown_code(post_submission(create_company_payload(team_code, orgCode=other_code)))


def test_code_of_an_earlier_survey_is_refused(survey, team_code, close_survey):
    close_survey()
    start_survey(organization=survey.organization, closes_on=survey.closes_on + timedelta(days=30))

    assert_unknown_code(post_submission(create_company_payload(team_code)))


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (0, 422)])
def test_survey_closes_at_midnight_in_the_configured_time_zone(
    survey, team_code, settings, time_machine, offset_seconds, expected_status
):
    settings.TIME_ZONE = "Europe/Berlin"
    next_day = survey.closes_on + timedelta(days=1)
    midnight = datetime.combine(next_day, time.min, ZoneInfo(settings.TIME_ZONE))
    time_machine.move_to(midnight.timestamp() + offset_seconds, tick=False)

    assert post_submission(create_company_payload(team_code)).status_code == expected_status
