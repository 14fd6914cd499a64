from datetime import timedelta

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

from testing.accounts import EMAIL, get_first_link, is_signed_in, set_password
from testing.pages import GERMAN_HEADERS


@pytest.fixture
def reset_email(client, user, mailoutbox):
    client.post("/password/", {"email": EMAIL})
    return mailoutbox[0]


def test_link_sets_the_password_and_signs_in(client, user, reset_email):
    set_password(client, reset_email, "compass meadow tide")

    user.refresh_from_db()
    assert user.check_password("compass meadow tide")
    assert is_signed_in(client)


def test_weak_password_is_refused(client, reset_email):
    assertContains(set_password(client, reset_email, "password"), "too common")


def test_weak_password_error_is_at_the_first_field(client, reset_email):
    form = set_password(client, reset_email, "password").context["form"]

    assert list(form.errors) == ["new_password1"]


def test_link_works_once(client, reset_email):
    set_password(client, reset_email)

    assertContains(client.get(get_first_link(reset_email)), "no longer works")


def test_link_expires_after_three_days(client, reset_email, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assertContains(client.get(get_first_link(reset_email)), "no longer works")


def test_unknown_address_gets_the_same_page_and_no_email(client, db, mailoutbox):
    assert client.post("/password/", {"email": EMAIL}).url == "/password/sent/"
    assert mailoutbox == []


def test_user_without_a_password_gets_a_link(client, user, mailoutbox):
    user.set_unusable_password()
    user.save()

    client.post("/password/", {"email": EMAIL})

    assert mailoutbox[0].to == [EMAIL]


def test_deactivated_user_gets_no_link(client, user, mailoutbox):
    user.is_active = False
    user.save()

    client.post("/password/", {"email": EMAIL})

    assert mailoutbox == []


def test_email_has_the_language_of_the_page(client, user, mailoutbox):
    client.post("/password/", {"email": EMAIL}, headers=GERMAN_HEADERS)

    assert mailoutbox[0].subject == "Ihr Passwort für Leeway zurücksetzen"
