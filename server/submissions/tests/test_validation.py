import pytest

from submissions.catalog import BLOCK_IDS
from submissions.models import Submission
from testing.intake import create_company_payload, create_research_payload, post_submission

pytestmark = pytest.mark.django_db


def assert_invalid(payload, field_name, expected_text=""):
    response = post_submission(payload)

    assert (response.status_code, response.json()["error"]) == (400, "invalid")
    assert list(response.json()["fields"]) == [field_name]
    assert expected_text in response.json()["fields"][field_name][0]
    assert not Submission.objects.exists()


@pytest.mark.parametrize("field_name", ["reflection", "deviceId", "", "\ud800"], ids=ascii)
def test_unknown_field_is_refused(field_name):
    assert_invalid({**create_research_payload(), field_name: "text"}, field_name)


@pytest.mark.parametrize("field_name", [*create_research_payload(), "orgCode", "teamCode"])
class TestEachField:
    def test_is_required_for_the_company_target(self, team_code, field_name):
        payload = create_company_payload(team_code)
        del payload[field_name]

        assert_invalid(payload, field_name)

    @pytest.mark.parametrize("value", [None, True, 10**20, [], [[]], {}], ids=repr)
    def test_refuses_other_json_values(self, team_code, field_name, value):
        assert_invalid(create_company_payload(team_code, **{field_name: value}), field_name)


@pytest.mark.parametrize("field_name", ["orgCode", "teamCode"])
def test_code_on_a_research_submission_is_refused(field_name):
    assert_invalid(create_research_payload(**{field_name: "AAAAAA"}), field_name)


@pytest.mark.parametrize("submission_id", ["", "a" * 20, "a" * 22, "ä" * 21, "a" * 21 + "\n"])
def test_submission_id_must_be_a_nanoid(submission_id):
    assert_invalid(create_research_payload(submissionId=submission_id), "submissionId")


def test_unknown_target_is_refused():
    assert_invalid(create_research_payload(target="employer"), "target")


@pytest.mark.parametrize("month", ["2025-00", "2025-13", "2025-3", "0000-01", "2025-03-14"])
def test_impossible_month_is_refused(month):
    assert_invalid(create_research_payload(month=month), "month")


def test_month_that_has_begun_in_no_time_zone_is_refused(time_machine):
    time_machine.move_to("2025-12-31T09:59:59+00:00", tick=False)

    assert_invalid(create_research_payload(month="2026-01"), "month")


def test_month_that_has_begun_in_the_earliest_time_zone_is_accepted(time_machine):
    time_machine.move_to("2025-12-31T10:00:00+00:00", tick=False)

    assert post_submission(create_research_payload(month="2026-01")).status_code == 201


@pytest.mark.parametrize(
    "mean", [0.99, 5.01, pytest.param(10**400, id="huge"), True, "3.5", None, [3]]
)
def test_mean_must_be_a_number_from_1_to_5(mean):
    payload = create_research_payload()
    payload["scaleMeans"]["autonomy"] = mean

    assert_invalid(payload, "scaleMeans", "autonomy")


@pytest.mark.parametrize("mean", [1, 5])
def test_mean_at_a_limit_is_accepted(mean):
    payload = create_research_payload()
    payload["scaleMeans"]["autonomy"] = mean

    assert post_submission(payload).status_code == 201


@pytest.mark.parametrize("scale_id", ["autonomy", "self_efficacy"])
def test_research_submission_needs_every_scale(scale_id):
    payload = create_research_payload()
    del payload["scaleMeans"][scale_id]

    assert_invalid(payload, "scaleMeans", scale_id)


def test_unknown_scale_is_refused():
    payload = create_research_payload()
    payload["scaleMeans"]["salary"] = 3

    assert_invalid(payload, "scaleMeans", "salary")


def test_personal_scale_on_a_company_submission_is_refused(team_code):
    payload = create_company_payload(team_code)
    payload["scaleMeans"]["self_efficacy"] = 3

    assert_invalid(payload, "scaleMeans", "self_efficacy")


@pytest.mark.parametrize(
    "block_ids", [BLOCK_IDS[1:], [*BLOCK_IDS[1:], "salary"], [*BLOCK_IDS, BLOCK_IDS[0]]]
)
def test_block_ids_must_name_each_block_once(block_ids):
    assert_invalid(create_research_payload(blockIds=block_ids), "blockIds")
