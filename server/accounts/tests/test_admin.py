from smtplib import SMTPException
from unittest.mock import Mock

import pytest
from pytest_django.asserts import assertContains

from organizations.models import Membership, Organization, Role
from testing.accounts import EMAIL, set_password, sign_in

# The invitation is sent when the transaction commits.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def add_user(admin_client, organization):
    def post_user_form(*, email=EMAIL, language="en-gb", role=Role.READER, team=None):
        form_data = {
            "email": email,
            "language": language,
            "membership-TOTAL_FORMS": 1,
            "membership-INITIAL_FORMS": 0,
            "membership-0-organization": organization.pk,
            "membership-0-role": role,
            "membership-0-team": team.pk if team else "",
        }
        return admin_client.post("/admin/accounts/user/add/", form_data, follow=True)

    return post_user_form


def test_invited_user_sets_a_password_and_reads_reports(add_user, client, mailoutbox):
    add_user()
    set_password(client, mailoutbox[0])
    client.post("/sign-out/")

    sign_in(client)

    assert client.get("/reports/").status_code == 200


def test_invitation_has_the_chosen_language(add_user, mailoutbox):
    add_user(language="de")

    assert mailoutbox[0].subject == "Ihr Konto bei Leeway"


def test_address_that_differs_in_case_only_is_a_duplicate(add_user, user):
    assertContains(add_user(email=EMAIL.upper()), "already exists")


def test_team_of_another_organization_is_refused(add_user):
    other_team = Organization.objects.create(name="Other").teams.create(name="Sales")

    assertContains(add_user(team=other_team), "Choose a team of the selected organisation")


def test_coordinator_cannot_be_limited_to_a_team(add_user, team):
    assertContains(add_user(role=Role.COORDINATOR, team=team), "Only a reader can be limited")


def test_mail_failure_is_shown_and_keeps_the_user(add_user, monkeypatch):
    monkeypatch.setattr("accounts.services.send_mail", Mock(side_effect=SMTPException))

    assertContains(add_user(), "was not sent")
    assert Membership.objects.get().user.email == EMAIL


def test_user_list_shows_the_membership(add_user, admin_client):
    add_user()

    assertContains(admin_client.get("/admin/accounts/user/"), "Reader")


def test_address_with_an_apostrophe_is_accepted(add_user, mailoutbox):
    add_user(email="Night.O'Shift@example.org")

    assert mailoutbox[0].to == ["night.o'shift@example.org"]


def test_user_has_a_change_page(admin_client, user):
    assertContains(admin_client.get(f"/admin/accounts/user/{user.pk}/change/"), EMAIL)
