from contextlib import suppress
from datetime import timedelta

import pytest
from django.core.exceptions import ValidationError
from django.utils import timezone

from organizations.models import Survey
from organizations.services import extend_survey, start_survey
from testing.concurrency import call_concurrently


def get_date_in(day_count):
    return timezone.localdate() + timedelta(days=day_count)


@pytest.mark.parametrize("day_count", [7, 365])
def test_survey_can_close_7_to_365_days_ahead(organization, day_count):
    assert start_survey(organization=organization, closes_on=get_date_in(day_count)).is_open


@pytest.mark.parametrize("day_count", [-1, 6, 366])
def test_other_closing_date_is_refused(organization, day_count):
    with pytest.raises(ValidationError, match="closes_on"):
        start_survey(organization=organization, closes_on=get_date_in(day_count))


def test_only_active_teams_get_a_code(organization, team):
    organization.teams.create(name="Dissolved", is_active=False)

    survey = start_survey(organization=organization, closes_on=get_date_in(7))

    assert survey.team_codes.get().team == team


def test_team_gets_a_new_code_for_each_survey(organization, team_code, close_survey):
    close_survey()

    next_survey = start_survey(organization=organization, closes_on=get_date_in(7))

    assert next_survey.team_codes.get().code != team_code.code


def test_second_open_survey_is_refused(survey):
    with pytest.raises(ValidationError, match="already has an open survey"):
        start_survey(organization=survey.organization, closes_on=get_date_in(30))


@pytest.mark.django_db(transaction=True)
def test_concurrent_starts_create_one_survey(organization):
    def try_start_survey():
        with suppress(ValidationError):
            start_survey(organization=organization, closes_on=get_date_in(7))

    call_concurrently(try_start_survey, thread_count=4)

    assert Survey.objects.count() == 1


def test_survey_can_be_extended(survey):
    extend_survey(survey=survey, closes_on=get_date_in(15))

    assert Survey.objects.get().closes_on == get_date_in(15)


def test_survey_cannot_be_shortened(survey):
    with pytest.raises(ValidationError, match="closes_on"):
        extend_survey(survey=survey, closes_on=get_date_in(13))


def test_closed_survey_cannot_be_extended(survey, close_survey):
    close_survey()

    with pytest.raises(ValidationError, match="has closed"):
        extend_survey(survey=survey, closes_on=get_date_in(7))
