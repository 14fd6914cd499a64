"""Everything that a page or an export derives from a report's stored means."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.utils.formats import number_format
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise

from reports.anonymity import MAX_REPORTED_MEAN, MIN_REPORTED_MEAN
from reports.labels import SCALE_LABELS, ScaleLabels
from reports.recommendations import RECOMMENDATIONS
from reports.zones import Zone, calculate_priority, classify_zone
from submissions.catalog import WORKING_CONDITION_SCALES, Scale

HIGHLIGHT_COUNT = 3
PRONOUNCED_PRIORITY = 1


@dataclass(frozen=True)
class Score:
    scale: Scale
    mean: Decimal

    @property
    def zone(self) -> Zone:
        return classify_zone(self.scale.kind, self.mean)

    @property
    def priority(self) -> Decimal:
        return calculate_priority(self.scale.kind, self.mean)

    @property
    def is_pronounced(self) -> bool:
        return abs(self.priority) >= PRONOUNCED_PRIORITY

    @property
    def labels(self) -> ScaleLabels:
        return SCALE_LABELS[self.scale.id]

    @property
    def recommendations(self) -> Sequence[StrOrPromise]:
        return RECOMMENDATIONS[self.scale.id]

    @property
    def limit_note(self) -> str:
        """The words that follow a clamped mean, or an empty string."""
        if self.mean == MIN_REPORTED_MEAN:
            return _("or below")
        if self.mean == MAX_REPORTED_MEAN:
            return _("or above")
        return ""

    @property
    def limit_sign(self) -> str:
        """The short form of limit_note, which precedes the mean in a table cell."""
        return {MIN_REPORTED_MEAN: "≤", MAX_REPORTED_MEAN: "≥"}.get(self.mean, "")

    @property
    def mean_text(self) -> str:
        return f"{number_format(self.mean)} {self.limit_note}".rstrip()


@dataclass(frozen=True)
class Profile:
    """The scores of one team or organization, in content order. Ties keep that order."""

    scores: Sequence[Score]

    @classmethod
    def from_means(cls, means: Mapping[str, Decimal]) -> "Profile":
        return cls([Score(scale, means[scale.id]) for scale in WORKING_CONDITION_SCALES])

    @property
    def resources(self) -> list[Score]:
        return [score for score in self.scores if score.scale.kind == "resource"]

    @property
    def demands(self) -> list[Score]:
        return [score for score in self.scores if score.scale.kind == "demand"]

    @property
    def top_priorities(self) -> list[Score]:
        """The highest priorities in any zone, because team means drift to the middle."""
        return sorted(self.scores, key=lambda score: -score.priority)[:HIGHLIGHT_COUNT]

    @property
    def top_buffers(self) -> list[Score]:
        buffers = [score for score in self.scores if score.zone == Zone.BUFFER]
        return sorted(buffers, key=lambda score: score.priority)[:HIGHLIGHT_COUNT]

    @property
    def zone_counts(self) -> dict[str, int]:
        return {zone.value: sum(score.zone == zone for score in self.scores) for zone in Zone}
