import codecs

import pytest

from testing.pages import GERMAN_HEADERS, parse_csv


@pytest.fixture
def download_team(coordinator_client, team, create_team_report):
    def download_csv(*, team_name="Support", headers=None, **report_arguments):
        team.name = team_name
        team.save()
        survey = create_team_report(**report_arguments)
        return coordinator_client.get(f"/reports/teams/{team.pk}/{survey.pk}/csv/", headers=headers)

    return download_csv


def test_row_describes_one_scale_of_one_team(time_machine, download_team):
    time_machine.move_to("2025-03-09 12:00Z")

    assert parse_csv(download_team(autonomy=5))[0] == {
        "Team": "Support",
        "Closing date": "2025-03-08",
        "Submissions": "5",
        "Area": "Room to decide",
        "Type": "Resource",
        "Average": "4.5",
        "Limit": "or above",
        "Zone": "Buffer zone",
    }


def test_umlauts_are_utf_8_after_a_byte_order_mark(download_team):
    content = download_team(team_name="Küche Süd").content

    assert content.startswith(codecs.BOM_UTF8)
    assert "Küche Süd".encode() in content


@pytest.mark.parametrize("team_name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
def test_team_name_that_looks_like_a_formula_stays_text(download_team, team_name):
    assert parse_csv(download_team(team_name=team_name))[0]["Team"] == f"'{team_name}"


def test_german_file_has_semicolons_and_decimal_commas(download_team):
    response = download_team(autonomy=3.25, headers=GERMAN_HEADERS)

    assert parse_csv(response, delimiter=";")[0]["Mittelwert"] == "3,3"


def test_filename_holds_no_special_character_of_the_team_name(time_machine, download_team):
    time_machine.move_to("2025-03-09 12:00Z")

    response = download_team(team_name='A/"B"; C')

    assert response["Content-Disposition"] == 'attachment; filename="leeway-ab-c-2025-03-08.csv"'


def test_suppressed_team_has_no_file(download_team):
    assert download_team(count=4).status_code == 404


def test_overview_lists_a_suppressed_team_without_figures(coordinator_client, create_team_report):
    survey = create_team_report(count=4)

    [row] = parse_csv(coordinator_client.get(f"/reports/{survey.pk}/csv/"))

    assert (row["Submissions"], row["Average"]) == ("Fewer than 5", "")
