import pytest

from organizations.models import Role
from testing.accounts import create_signed_in_client
from testing.pages import count_queries
from testing.reports import create_organization_with_surveys


@pytest.mark.parametrize(
    "url_template",
    ["/surveys/", "/surveys/{open_id}/invitations/", "/reports/", "/reports/{finalized_id}/csv/"],
)
def test_500_teams_need_as_many_queries_as_5(db, url_template):
    def count_page_queries(team_count):
        organization = create_organization_with_surveys(team_count=team_count)
        client = create_signed_in_client(organization=organization, role=Role.COORDINATOR)
        url = url_template.format(
            open_id=organization.surveys.first().pk, finalized_id=organization.surveys.last().pk
        )
        return count_queries(client, url)

    assert count_page_queries(500) == count_page_queries(5)
