import pytest
from rest_framework.throttling import AnonRateThrottle

from testing.intake import create_research_payload, post_submission

pytestmark = pytest.mark.django_db


def post_from_address(forwarded_for):
    return post_submission(create_research_payload(), {"X-Forwarded-For": forwarded_for})


def test_default_rate_admits_1000_colleagues_who_share_with_both_targets():
    throttle = AnonRateThrottle()

    assert throttle.duration == 60
    assert throttle.num_requests >= 2 * 1000


class TestAtTheLimit:
    @pytest.fixture(autouse=True)
    def _reach_limit(self, monkeypatch):
        monkeypatch.setitem(AnonRateThrottle.THROTTLE_RATES, "anon", "1/minute")
        assert post_from_address("192.0.2.1").status_code == 201

    def test_next_request_is_throttled(self):
        response = post_from_address("192.0.2.1")

        assert (response.status_code, response.json()) == (429, {"error": "throttled"})
        assert 0 < int(response["Retry-After"]) <= 60

    def test_another_address_is_not_throttled(self):
        assert post_from_address("192.0.2.2").status_code == 201

    def test_only_the_address_that_the_proxy_appended_counts(self):
        assert post_from_address("192.0.2.2, 192.0.2.1").status_code == 429
