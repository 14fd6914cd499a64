"""The zone rule. It shares tests/zone_cases.json with the app's src/utils/scoring.ts."""

from decimal import Decimal

from django.db import models
from django.utils.translation import gettext_lazy as _

from submissions.catalog import ScaleKind

SCALE_MIDPOINT = Decimal(3)
ZONE_THRESHOLD = Decimal("0.5")


class Zone(models.TextChoices):
    DEVELOPMENT = "development", _("Development field")
    NEUTRAL = "neutral", _("Neutral")
    BUFFER = "buffer", _("Buffer zone")


def calculate_priority(kind: ScaleKind, mean: Decimal) -> Decimal:
    return mean - SCALE_MIDPOINT if kind == "demand" else SCALE_MIDPOINT - mean


def classify_zone(kind: ScaleKind, mean: Decimal) -> Zone:
    priority = calculate_priority(kind, mean)
    if priority >= ZONE_THRESHOLD:
        return Zone.DEVELOPMENT
    if priority <= -ZONE_THRESHOLD:
        return Zone.BUFFER
    return Zone.NEUTRAL
