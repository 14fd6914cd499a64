import re

import pytest
from pytest_django.asserts import assertContains, assertNotContains

from organizations.models import Organization, Role
from reports.services import create_reports
from research.services import create_snapshot
from testing.accounts import create_signed_in_client
from testing.reports import create_closed_survey, create_research_submissions, create_submissions

SURVEY_PAGES = {"surveys", "start", "extend", "invitations", "invitation", "create_reports"}
OWN_TEAM_PAGES = {"team_latest", "team", "team_csv"}
REPORT_PAGES = {
    *OWN_TEAM_PAGES,
    *["overview_latest", "overview", "overview_csv", "other_team", "other_team_csv"],
}
RESEARCH_PAGES = {"research", "snapshot", "snapshot_csv", "create_snapshot"}
POST_PAGES = {"create_reports", "create_snapshot"}


@pytest.fixture
def urls(organization, team, survey):
    other_team = organization.teams.create(name="Sales")
    finalized = create_closed_survey(organization)
    for team_code in finalized.team_codes.all():
        create_submissions(team_code, 5)
    create_reports(survey=finalized)
    create_research_submissions(5)
    snapshot = create_snapshot()
    return {
        "surveys": "/surveys/",
        "start": "/surveys/start/",
        "extend": f"/surveys/{survey.pk}/extend/",
        "invitations": f"/surveys/{survey.pk}/invitations/",
        "invitation": f"/surveys/{survey.pk}/invitations/{team.pk}/",
        "create_reports": f"/surveys/{finalized.pk}/reports/",
        "overview_latest": "/reports/",
        "overview": f"/reports/{finalized.pk}/",
        "overview_csv": f"/reports/{finalized.pk}/csv/",
        "team_latest": f"/reports/teams/{team.pk}/",
        "team": f"/reports/teams/{team.pk}/{finalized.pk}/",
        "team_csv": f"/reports/teams/{team.pk}/{finalized.pk}/csv/",
        "other_team": f"/reports/teams/{other_team.pk}/{finalized.pk}/",
        "other_team_csv": f"/reports/teams/{other_team.pk}/{finalized.pk}/csv/",
        "research": "/research/",
        "snapshot": f"/research/{snapshot.pk}/",
        "snapshot_csv": f"/research/{snapshot.pk}/csv/",
        "create_snapshot": "/research/create/",
    }


@pytest.fixture
def reader_client(organization):
    return create_signed_in_client(organization=organization, role=Role.READER)


@pytest.fixture
def team_reader_client(organization, team):
    return create_signed_in_client(organization=organization, role=Role.READER, team=team)


@pytest.fixture
def other_coordinator_client(db):
    other_organization = Organization.objects.create(name="Other")
    return create_signed_in_client(organization=other_organization, role=Role.COORDINATOR)


@pytest.fixture
def no_role_client(db):
    return create_signed_in_client()


def request_page(client, name, url):
    return (client.post if name in POST_PAGES else client.get)(url, follow=True)


def request_pages(client, urls):
    return {name: request_page(client, name, url) for name, url in urls.items()}


@pytest.mark.parametrize(
    ("client_name", "expected_pages"),
    [
        ("coordinator_client", SURVEY_PAGES | REPORT_PAGES),
        ("reader_client", REPORT_PAGES),
        ("team_reader_client", OWN_TEAM_PAGES),
        ("researcher_client", RESEARCH_PAGES),
        # These three URLs show the user's own organization.
        ("other_coordinator_client", {"surveys", "start", "overview_latest"}),
        ("no_role_client", set()),
    ],
)
def test_role_opens_its_pages_and_gets_404_elsewhere(request, urls, client_name, expected_pages):
    responses = request_pages(request.getfixturevalue(client_name), urls)

    statuses = {name: response.status_code for name, response in responses.items()}
    assert statuses == {name: 200 if name in expected_pages else 404 for name in urls}


def test_id_that_exceeds_64_bits_gets_404(organization, urls):
    client = create_signed_in_client(
        organization=organization, role=Role.COORDINATOR, permission="use_snapshots"
    )
    invalid_urls = [
        (name, f"{url[: match.start()]}{2**64}{url[match.end() :]}")
        for name, url in urls.items()
        for match in re.finditer(r"\d+", url)
    ]

    assert {request_page(client, *entry).status_code for entry in invalid_urls} == {404}


def test_every_page_redirects_an_anonymous_user_to_sign_in(client, urls):
    responses = request_pages(client, urls)

    assert {response.request["PATH_INFO"] for response in responses.values()} == {"/sign-in/"}


@pytest.mark.parametrize(
    ("client_name", "expected_page"),
    [
        ("coordinator_client", "surveys"),
        ("reader_client", "overview_latest"),
        ("team_reader_client", "team_latest"),
        ("researcher_client", "research"),
    ],
)
def test_home_opens_the_roles_main_page(request, urls, client_name, expected_page):
    assert request.getfixturevalue(client_name).get("/").url == urls[expected_page]


def test_home_tells_a_user_without_a_role_what_to_do(no_role_client):
    assertContains(no_role_client.get("/"), "Ask the operator")


def test_report_is_not_cached(reader_client, urls):
    assert "no-store" in reader_client.get(urls["team"])["Cache-Control"]


def test_deleting_a_team_does_not_widen_its_readers_access(team_reader_client, team):
    team.delete()

    assert team_reader_client.get("/reports/").status_code == 404


def test_header_links_an_operator_to_the_admin(admin_client):
    assertContains(admin_client.get("/research/"), 'href="/admin/"')


def test_header_has_no_admin_link_for_a_coordinator(coordinator_client):
    assertNotContains(coordinator_client.get("/surveys/"), 'href="/admin/"')
