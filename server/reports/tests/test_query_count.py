from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from organizations.models import Organization, Role, Team
from organizations.services import start_survey
from reports.models import Report
from submissions.catalog import WORKING_CONDITION_SCALES
from testing.reports import create_closed_survey


def create_organization(team_count):
    """Create an organization with a finalized, a closed and an open survey."""
    organization = Organization.objects.create(name=f"{team_count} teams")
    Team.objects.bulk_create(
        Team(organization=organization, name=f"Team {index}") for index in range(team_count)
    )
    finalized_survey = create_closed_survey(organization, days_ago=100)
    organization.surveys.update(is_finalized=True)
    means = {scale.id: "3.0" for scale in WORKING_CONDITION_SCALES}
    # Every second team is suppressed.
    Report.objects.bulk_create(
        Report(team_code=team_code, submission_count=5, scale_means=means)
        for team_code in finalized_survey.team_codes.all()[::2]
    )
    create_closed_survey(organization)
    start_survey(organization=organization, closes_on=timezone.localdate() + timedelta(days=7))
    return organization


@pytest.mark.parametrize(
    "url_template",
    ["/surveys/", "/surveys/{open_id}/invitations/", "/reports/", "/reports/{finalized_id}/csv/"],
)
def test_500_teams_need_as_many_queries_as_5(create_client, url_template):
    def count_queries(team_count):
        organization = create_organization(team_count)
        client = create_client(organization=organization, role=Role.COORDINATOR)
        url = url_template.format(
            open_id=organization.surveys.first().pk, finalized_id=organization.surveys.last().pk
        )
        with CaptureQueriesContext(connection) as queries:
            assert client.get(url).status_code == 200
        return len(queries)

    assert count_queries(500) == count_queries(5)
