import secrets

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper

from organizations.models import TeamCode


class RowidField(models.BigIntegerField[int, int]):
    """A 64-bit primary key that replaces SQLite's rowid.

    With any other column type, SQLite adds a hidden rowid that numbers rows in insertion order.
    """

    def db_type(self, connection: BaseDatabaseWrapper) -> str | None:
        return "integer" if connection.vendor == "sqlite" else super().db_type(connection)


def generate_submission_key() -> int:
    return secrets.randbits(63)


class Target(models.TextChoices):
    RESEARCH = "research"
    COMPANY = "company"


class UnerasedManager(models.Manager["Submission"]):
    def get_queryset(self) -> models.QuerySet["Submission"]:
        return super().get_queryset().exclude(target="")


class Submission(models.Model):
    """One person's scale means, kept until a report or a research snapshot consumes them.

    No column may record when, in which order or from where a submission arrived.
    """

    # The intake sets this to a hash of the submissionId.
    id = RowidField(primary_key=True, default=generate_submission_key)
    target = models.CharField(max_length=8, choices=Target)
    month = models.CharField(max_length=7)
    scale_means = models.JSONField()
    team_code = models.ForeignKey(
        TeamCode, models.PROTECT, null=True, related_name="submissions", db_index=False
    )

    objects = UnerasedManager()
    including_erased = models.Manager["Submission"]()

    class Meta:
        default_permissions = ()
        indexes = [
            # Partial, so that a research submission or an erased one costs no index page.
            models.Index(
                name="submission_team_code",
                fields=["team_code"],
                condition=models.Q(team_code__isnull=False),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="team_code_only_for_company",
                condition=models.Q(target=Target.COMPANY, team_code__isnull=False)
                | models.Q(target__in=[Target.RESEARCH, ""], team_code__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.target} submission"


def erase_submissions(submissions: models.QuerySet[Submission]) -> None:
    """Delete everything but the keys, which keep a late retry from counting twice."""
    submissions.update(target="", month="", scale_means={}, team_code=None)
