import pytest
from django.utils.formats import date_format
from pytest_django.asserts import assertContains, assertNotContains

from testing.pages import read_app_asset


@pytest.fixture
def other_team_code(survey, organization):
    return survey.team_codes.create(team=organization.teams.create(name="Sales"))


def test_invitation_has_both_codes_and_the_closing_date(coordinator_client, survey, team_code):
    response = coordinator_client.get(f"/surveys/{survey.pk}/invitations/{team_code.team_id}/")

    assertContains(response, survey.organization.code)
    assertContains(response, team_code.code)
    assertContains(response, date_format(survey.closes_on))


def test_invitation_links_to_the_configured_download_page(coordinator_client, survey, settings):
    settings.APP_DOWNLOAD_URL = "https://example.org/app"

    response = coordinator_client.get(f"/surveys/{survey.pk}/invitations/")

    assertContains(response, 'href="https://example.org/app"')


def test_invitation_omits_other_teams(coordinator_client, survey, team, other_team_code):
    response = coordinator_client.get(f"/surveys/{survey.pk}/invitations/{team.pk}/")

    assertNotContains(response, other_team_code.code)


def test_all_invitations_are_on_one_page(coordinator_client, survey, other_team_code):
    response = coordinator_client.get(f"/surveys/{survey.pk}/invitations/")

    assertContains(response, '<article class="invitation">', count=2)


def test_closed_survey_has_no_invitation(coordinator_client, closed_survey):
    assert coordinator_client.get(f"/surveys/{closed_survey.pk}/invitations/").status_code == 404


@pytest.mark.parametrize(("language", "pattern"), [("en", "“{}”"), ("de", "„{}“")])
def test_invitation_uses_the_apps_labels(coordinator_client, survey, language, pattern):
    strings = read_app_asset(f"strings/{language}.json")
    control_labels = [
        strings["tabs"]["Analysis"],
        strings["tabs"]["Results"],
        strings["results"]["share"],
        strings["share"]["company"]["consent"],
        strings["share"]["send"],
    ]

    response = coordinator_client.get(
        f"/surveys/{survey.pk}/invitations/", headers={"Accept-Language": language}
    )

    for label in control_labels:
        assertContains(response, pattern.format(label))
    for field_name in ["orgCode", "teamCode"]:
        assertContains(response, f"<dt>{strings['share'][field_name]['label']}</dt>")
