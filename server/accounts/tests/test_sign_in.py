from datetime import timedelta

import pytest
from axes.models import AccessAttempt, AccessLog
from django.utils import timezone
from pytest_django.asserts import assertContains

from testing.accounts import EMAIL, PASSWORD, is_signed_in, set_password, sign_in

pytestmark = pytest.mark.usefixtures("user")


def fail_sign_in(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        sign_in(client, email, "incorrect")


def test_address_ignores_case_and_surrounding_spaces(client):
    sign_in(client, " Reader@Example.ORG ")

    assert is_signed_in(client)


@pytest.mark.parametrize("is_staff", [True, False])
def test_admin_sign_in_ignores_case_and_admits_operators_only(client, user, is_staff):
    user.is_staff = is_staff
    user.save()

    client.post("/admin/login/", {"username": EMAIL.upper(), "password": PASSWORD})

    assert is_signed_in(client) == is_staff


def test_incorrect_password_shows_an_error(client):
    assertContains(sign_in(client, password="incorrect"), "don’t match")


def test_sign_out_ends_the_session(client):
    sign_in(client)

    client.post("/sign-out/")

    assert not is_signed_in(client)


def test_4_failures_do_not_lock_out(client):
    fail_sign_in(client, 4)

    sign_in(client)

    assert is_signed_in(client)


@pytest.mark.parametrize("typed_email", [EMAIL, EMAIL.upper()])
def test_5_failures_lock_out_the_correct_password(client, typed_email):
    fail_sign_in(client, 5, typed_email)

    assertContains(sign_in(client), "paused for 15 minutes", status_code=429)
    assert not is_signed_in(client)


def test_lockout_does_not_affect_other_users(client):
    fail_sign_in(client, 5, "other@example.org")

    sign_in(client)

    assert is_signed_in(client)


def test_lockout_ends_after_15_minutes(client, time_machine):
    fail_sign_in(client, 5)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    sign_in(client)

    assert is_signed_in(client)


def test_new_password_ends_the_lockout(client, mailoutbox):
    fail_sign_in(client, 5)
    client.post("/password/", {"email": EMAIL})
    set_password(client, mailoutbox[0])
    client.post("/sign-out/")

    sign_in(client)

    assert is_signed_in(client)


def test_failure_records_no_client_details(client, caplog):
    sign_in(client, password="typo-1", REMOTE_ADDR="192.0.2.7", headers={"User-Agent": "Browser/1"})

    recorded_text = f"{AccessAttempt.objects.values().get()} {caplog.text}"
    for detail in ["192.0.2.7", "Browser/1", "typo-1"]:
        assert detail not in recorded_text


def test_success_is_not_recorded(client):
    sign_in(client)

    assert not AccessLog.objects.exists()
