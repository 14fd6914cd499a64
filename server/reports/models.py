from decimal import Decimal
from functools import cached_property

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from organizations.models import TeamCode
from reports.anonymity import MIN_SUBMISSION_COUNT
from reports.scores import Profile


class Report(models.Model):
    """The released figures of one team in one survey. It is written once and never changed.

    In a finalized survey, a team code without a report marks a suppressed team.
    """

    team_code = models.OneToOneField(TeamCode, models.PROTECT, related_name="report")
    submission_count = models.PositiveIntegerField()
    # Results of coarsen_mean() by scale ID, as decimal strings. The exact means are not stored.
    scale_means = models.JSONField(encoder=DjangoJSONEncoder)

    class Meta:
        default_permissions = ()
        constraints = [
            models.CheckConstraint(
                name="report_has_enough_submissions",
                condition=models.Q(submission_count__gte=MIN_SUBMISSION_COUNT),
            ),
        ]

    def __str__(self) -> str:
        return f"report {self.pk}"

    @cached_property
    def means(self) -> dict[str, Decimal]:
        return {scale_id: Decimal(mean) for scale_id, mean in self.scale_means.items()}

    @cached_property
    def profile(self) -> Profile:
        return Profile.from_means(self.means)
