from pytest_django.asserts import assertContains

from research.services import create_snapshot
from submissions.catalog import SCALES
from testing.pages import get_text, parse_csv
from testing.reports import create_research_submissions


def test_pending_count_is_shown_in_steps_of_5(researcher_client):
    create_research_submissions(9)

    assertContains(researcher_client.get("/research/"), "<dd>5 or more</dd>")


def test_created_aggregate_is_shown(researcher_client):
    create_research_submissions(6, month="2025-03")

    response = researcher_client.post("/research/create/", follow=True)

    assert "March 2025 6 submissions" in get_text(response)


def test_too_few_submissions_show_an_error(researcher_client):
    create_research_submissions(4)

    response = researcher_client.post("/research/create/", follow=True)

    assertContains(response, 'role="alert"')


def test_csv_has_one_row_for_each_scale(researcher_client):
    create_research_submissions(5)

    rows = parse_csv(researcher_client.get(f"/research/{create_snapshot().pk}/csv/"))

    assert [row["Scale ID"] for row in rows] == [scale.id for scale in SCALES]


def test_csv_row_holds_aggregates_only(researcher_client):
    create_research_submissions(4, month="2025-01", autonomy=2)
    create_research_submissions(1, month="2025-03", autonomy=4.5)

    rows = parse_csv(researcher_client.get(f"/research/{create_snapshot().pk}/csv/"))

    assert rows[0] == {
        "First month": "2025-01",
        "Last month": "2025-03",
        "Submissions": "5",
        "Scale ID": "autonomy",
        "Scale": "Room to decide",
        "Type": "Resource",
        "Mean": "2.50",
        "Standard deviation": "1.12",
    }
