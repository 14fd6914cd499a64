import pytest
from django.core.management import call_command

from submissions.models import Submission, erase_submissions
from testing.reports import create_research_submissions, create_submissions


def read_rows():
    return list(Submission.including_erased.order_by("id").values())


@pytest.mark.django_db(transaction=True)
def test_upgrade_from_the_initial_schema_keeps_every_row(team_code):
    call_command("migrate", "submissions", "0001", verbosity=0)
    create_research_submissions(1)
    erase_submissions(Submission.objects.all())
    create_research_submissions(2)
    create_submissions(team_code, 2)
    expected_rows = read_rows()

    call_command("migrate", verbosity=0)

    assert read_rows() == expected_rows
