import pytest
from pytest_django.asserts import assertContains

from reports.recommendations import RECOMMENDATIONS
from testing.pages import GERMAN_HEADERS, get_text
from testing.reports import create_submissions


@pytest.fixture
def get_page(coordinator_client, team):
    def get_team_page(survey=None, headers=None):
        survey_path = f"{survey.pk}/" if survey else ""
        return coordinator_client.get(f"/reports/teams/{team.pk}/{survey_path}", headers=headers)

    return get_team_page


def test_page_names_the_main_focus(create_team_report, get_page):
    create_team_report(time_pressure=4.25)

    assert "Main focus: High time pressure" in get_text(get_page())


def test_neutral_team_still_gets_recommendations(create_team_report, get_page):
    create_team_report(job_insecurity=3.25)

    assert str(RECOMMENDATIONS["job_insecurity"][0]) in get_text(get_page())


@pytest.mark.parametrize(("mean", "expected_text"), [(1, "1.5 or below"), (5, "4.5 or above")])
def test_clamped_mean_is_shown_as_a_range(create_team_report, get_page, mean, expected_text):
    create_team_report(autonomy=mean)

    assert expected_text in get_text(get_page())


def test_change_is_measured_from_the_previous_report(create_team_report, get_page):
    create_team_report(days_ago=200, time_pressure=2)
    create_team_report(days_ago=100, time_pressure=4)
    create_team_report(time_pressure=3.25)

    assert "From 4.0 to 3.3 · Better −0.7" in get_text(get_page())


def test_change_skips_a_survey_that_suppressed_the_team(create_team_report, get_page):
    create_team_report(days_ago=200, time_pressure=2)
    create_team_report(days_ago=100, count=4, time_pressure=4)
    create_team_report()

    assert "From 2.0 to 3.0 · Harder +1.0" in get_text(get_page())


def test_first_report_is_not_compared_with_a_later_one(create_team_report, get_page):
    first_survey = create_team_report(days_ago=100)
    create_team_report()

    assertContains(get_page(first_survey), "the team’s first report")


def test_suppressed_team_shows_only_fewer_than_5(create_team_report, get_page):
    create_team_report(count=4)

    text = get_text(get_page())

    assert "Fewer than 5 submissions" in text
    assert "4 submissions" not in text


def test_team_without_a_finalized_survey_has_an_empty_state(get_page):
    assertContains(get_page(), "No reports yet")


def test_open_survey_has_no_team_page(survey, team_code, get_page):
    create_submissions(team_code, 5)

    assert get_page(survey).status_code == 404


def test_team_name_is_escaped(team, create_team_report, get_page):
    team.name = "<b>R&D</b>"
    team.save()
    create_team_report()

    assertContains(get_page(), "<h1>&lt;b&gt;R&amp;D&lt;/b&gt;</h1>")


def test_german_page_localizes_dates_and_numbers(time_machine, create_team_report, get_page):
    time_machine.move_to("2025-03-09 12:00Z")
    create_team_report(count=1200, time_pressure=4.25)

    text = get_text(get_page(headers=GERMAN_HEADERS))

    assert "beendet am 8. März 2025 · 1.200 Teilnahmen" in text
    assert "Zeitdruck 4,3" in text


def test_german_page_keeps_the_decimal_point_in_css(create_team_report, get_page):
    create_team_report(time_pressure=4.25)

    assertContains(get_page(headers=GERMAN_HEADERS), "--mean: 4.3")
