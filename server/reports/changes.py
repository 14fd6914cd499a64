from dataclasses import dataclass
from decimal import Decimal

from django.db import models
from django.utils.translation import gettext_lazy as _

from reports.scores import Profile, Score

# The app's comparison uses the same threshold.
MIN_NOTABLE_CHANGE = Decimal("0.5")


class Trend(models.TextChoices):
    BETTER = "better", _("Better")
    HARDER = "harder", _("Harder")
    SIMILAR = "similar", _("About the same")


@dataclass(frozen=True)
class Change:
    earlier: Score
    later: Score

    @property
    def delta(self) -> Decimal:
        return self.later.mean - self.earlier.mean

    @property
    def direction(self) -> str:
        """The arrow follows the number, while the trend follows the meaning."""
        if self.delta == 0:
            return "unchanged"
        return "increase" if self.delta > 0 else "decrease"

    @property
    def trend(self) -> Trend:
        if abs(self.delta) < MIN_NOTABLE_CHANGE:
            return Trend.SIMILAR
        return Trend.BETTER if self.later.priority < self.earlier.priority else Trend.HARDER


@dataclass(frozen=True)
class Comparison:
    earlier: Profile
    later: Profile

    @property
    def changes(self) -> list[Change]:
        return [Change(*pair) for pair in zip(self.earlier.scores, self.later.scores, strict=True)]

    @property
    def notable_changes(self) -> list[Change]:
        """The changes for better or harder, largest first."""
        changes = [change for change in self.changes if change.trend != Trend.SIMILAR]
        return sorted(changes, key=lambda change: -abs(change.delta))

    @property
    def similar_changes(self) -> list[Change]:
        return [change for change in self.changes if change.trend == Trend.SIMILAR]

    @property
    def trend_counts(self) -> dict[str, int]:
        return {
            trend.value: sum(change.trend == trend for change in self.changes) for trend in Trend
        }
