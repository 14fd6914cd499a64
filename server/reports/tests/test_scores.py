from decimal import Decimal

import pytest

from reports.changes import Comparison
from reports.scores import Profile
from submissions.catalog import WORKING_CONDITION_SCALES


def create_profile(**means):
    return Profile.from_means(
        {scale.id: Decimal(means.get(scale.id, "3.0")) for scale in WORKING_CONDITION_SCALES}
    )


def get_scale_ids(scores):
    return [score.scale.id for score in scores]


def test_low_resources_and_high_demands_are_ranked_together():
    profile = create_profile(
        interruptions="3.8", rest_breaks="2.0", time_pressure="4.2", autonomy="2.4"
    )

    expected_ids = ["time_pressure", "rest_breaks", "interruptions"]
    assert get_scale_ids(profile.top_priorities) == expected_ids


def test_neutral_profile_has_three_priorities_with_ties_in_content_order():
    profile = create_profile(job_insecurity="3.1")

    expected_ids = ["job_insecurity", "autonomy", "task_significance"]
    assert get_scale_ids(profile.top_priorities) == expected_ids


def test_top_buffers_are_buffer_zones_strongest_first():
    profile = create_profile(autonomy="3.5", incivility="1.8", recognition="3.4")

    assert get_scale_ids(profile.top_buffers) == ["incivility", "autonomy"]


@pytest.mark.parametrize(
    ("means", "expected_counts"),
    [
        ({"time_pressure": "2.5"}, {"better": 1, "harder": 0, "similar": 19}),
        ({"time_pressure": "3.5"}, {"better": 0, "harder": 1, "similar": 19}),
        ({"autonomy": "3.5"}, {"better": 1, "harder": 0, "similar": 19}),
        ({"autonomy": "2.5"}, {"better": 0, "harder": 1, "similar": 19}),
        ({"autonomy": "3.4"}, {"better": 0, "harder": 0, "similar": 20}),
    ],
)
def test_trend_follows_the_meaning_from_a_change_of_0_5(means, expected_counts):
    comparison = Comparison(earlier=create_profile(), later=create_profile(**means))

    assert comparison.trend_counts == expected_counts
