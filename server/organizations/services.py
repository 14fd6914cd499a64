from datetime import date

from django.db import transaction

from organizations.models import Organization, Survey, TeamCode


@transaction.atomic
def start_survey(*, organization: Organization, closes_on: date) -> Survey:
    """Create a survey with a code for each active team, or raise ValidationError."""
    _lock_organization(organization)
    survey = Survey(organization=organization, closes_on=closes_on)
    survey.full_clean()
    survey.save()
    create_missing_team_codes(organization=organization)
    return survey


@transaction.atomic
def extend_survey(*, survey: Survey, closes_on: date) -> None:
    """Move the closing date of an open survey later, or raise ValidationError."""
    _lock_organization(survey.organization)
    survey.closes_on = closes_on
    survey.full_clean()
    survey.save(update_fields=["closes_on"])


@transaction.atomic
def create_missing_team_codes(*, organization: Organization) -> None:
    """Give each active team a code in the organization's open survey, if there is one."""
    _lock_organization(organization)
    survey = organization.get_open_survey()
    if survey is None:
        return
    teams = organization.teams.filter(is_active=True).exclude(codes__survey=survey)
    TeamCode.objects.bulk_create(TeamCode(survey=survey, team=team) for team in teams)


def _lock_organization(organization: Organization) -> None:
    """Serialize changes to the organization's surveys until the transaction ends."""
    Organization.objects.select_for_update().get(pk=organization.pk)
