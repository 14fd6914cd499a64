from dataclasses import dataclass
from decimal import Decimal

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone
from django_stubs_ext import StrOrPromise

from reports.anonymity import MIN_SUBMISSION_COUNT
from reports.labels import KIND_LABELS, SCALE_LABELS
from submissions.catalog import SCALES, Scale

RESEARCH_PERMISSION = "research.use_snapshots"


@dataclass(frozen=True)
class ScaleStatistics:
    scale: Scale
    mean: Decimal
    standard_deviation: Decimal

    @property
    def name(self) -> StrOrPromise:
        return SCALE_LABELS[self.scale.id].name

    @property
    def kind_label(self) -> StrOrPromise:
        return KIND_LABELS[self.scale.kind]


class Snapshot(models.Model):
    """The aggregate of research submissions that are in no other snapshot. It never changes."""

    created_on = models.DateField(default=timezone.localdate)
    # Both are the first day of their month.
    first_month = models.DateField()
    last_month = models.DateField()
    submission_count = models.PositiveIntegerField()
    # Both hold decimal strings by scale ID.
    means = models.JSONField(encoder=DjangoJSONEncoder)
    standard_deviations = models.JSONField(encoder=DjangoJSONEncoder)

    class Meta:
        ordering = ["-pk"]
        default_permissions = ()
        permissions = [("use_snapshots", "Can create and download research aggregates")]
        constraints = [
            models.CheckConstraint(
                name="snapshot_has_enough_submissions",
                condition=models.Q(submission_count__gte=MIN_SUBMISSION_COUNT),
            ),
        ]

    def __str__(self) -> str:
        return f"snapshot {self.pk}"

    @property
    def statistics(self) -> list[ScaleStatistics]:
        return [
            ScaleStatistics(
                scale, Decimal(self.means[scale.id]), Decimal(self.standard_deviations[scale.id])
            )
            for scale in SCALES
        ]
