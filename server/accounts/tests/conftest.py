import pytest

from accounts.models import User
from testing.accounts import EMAIL, PASSWORD


@pytest.fixture
def user(db):
    return User.objects.create_user(EMAIL, PASSWORD)
