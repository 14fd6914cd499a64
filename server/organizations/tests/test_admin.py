from datetime import timedelta

from django.contrib import admin
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from organizations.models import Organization, Survey
from submissions.models import Submission
from testing.intake import create_company_payload, post_submission

ADMIN_URL = "/admin/organizations"


def test_admin_requires_sign_in(client):
    assert client.get(f"{ADMIN_URL}/survey/").url.startswith("/admin/login/")


def test_new_organization_is_listed_with_a_generated_code(admin_client):
    response = admin_client.post(f"{ADMIN_URL}/organization/add/", {"name": "Acme"}, follow=True)

    assertContains(response, Organization.objects.get().code)


def test_organization_code_cannot_be_changed(admin_client, organization):
    form_data = {"name": "Renamed", "code": "AAAAAA"}

    admin_client.post(f"{ADMIN_URL}/organization/{organization.pk}/change/", form_data)

    assert Organization.objects.get(name="Renamed").code == organization.code


def test_team_added_during_a_survey_gets_a_code(admin_client, survey):
    form_data = {"organization": survey.organization.pk, "name": "Sales", "is_active": True}

    admin_client.post(f"{ADMIN_URL}/team/add/", form_data)

    assert survey.team_codes.filter(team__name="Sales").exists()


def test_team_cannot_move_to_another_organization(admin_client, organization, team):
    form_data = {"organization": Organization.objects.create(name="Other").pk, "name": "Renamed"}

    admin_client.post(f"{ADMIN_URL}/team/{team.pk}/change/", form_data)

    assert organization.teams.get().name == "Renamed"


def test_duplicate_team_name_shows_an_error(admin_client, organization, team):
    organization.teams.create(name="Sales")

    response = admin_client.post(f"{ADMIN_URL}/team/{team.pk}/change/", {"name": "Sales"})

    assertContains(response, "already exists")


def test_new_survey_shows_its_codes(admin_client, organization, team):
    closes_on = timezone.localdate() + timedelta(days=7)
    form_data = {"organization": organization.pk, "closes_on": closes_on, "_continue": ""}

    response = admin_client.post(f"{ADMIN_URL}/survey/add/", form_data, follow=True)

    assertContains(response, organization.code)
    assertContains(response, team.codes.get().code)


def test_empty_survey_form_shows_errors(admin_client):
    response = admin_client.post(f"{ADMIN_URL}/survey/add/", {})

    assertContains(response, "This field is required", count=2)


def test_survey_is_extended(admin_client, survey):
    closes_on = survey.closes_on + timedelta(days=1)

    admin_client.post(f"{ADMIN_URL}/survey/{survey.pk}/change/", {"closes_on": closes_on})

    assert Survey.objects.get().closes_on == closes_on


def test_earlier_closing_date_shows_an_error(admin_client, survey):
    form_data = {"closes_on": survey.closes_on - timedelta(days=1)}

    response = admin_client.post(f"{ADMIN_URL}/survey/{survey.pk}/change/", form_data)

    assertContains(response, "Choose a date from")


def test_survey_cannot_be_deleted(admin_client, survey):
    assert admin_client.get(f"{ADMIN_URL}/survey/{survey.pk}/delete/").status_code == 403


def test_submissions_have_no_admin_page():
    assert not admin.site.is_registered(Submission)


def test_delete_confirmation_lists_no_submission(admin_client, team, team_code):
    post_submission(create_company_payload(team_code))

    response = admin_client.get(f"{ADMIN_URL}/team/{team.pk}/delete/")

    assertNotContains(response, str(Submission.objects.get()))
