"""The rules for every figure that leaves the server. See docs/privacy.md."""

from decimal import ROUND_HALF_UP, Decimal

from django.utils.formats import number_format
from django.utils.translation import gettext as _

# In a smaller group, a few members could infer the others' answers from the mean.
MIN_SUBMISSION_COUNT = 5

# A mean of 1.0 or 5.0 would reveal the answers of every member.
MIN_REPORTED_MEAN = Decimal("1.5")
MAX_REPORTED_MEAN = Decimal("4.5")


def is_releasable(submission_count: int) -> bool:
    return submission_count >= MIN_SUBMISSION_COUNT


def coarsen_count(submission_count: int) -> int:
    """Round down to a step of 5. An exact live count would reveal who has just taken part."""
    return submission_count - submission_count % MIN_SUBMISSION_COUNT


def describe_coarse_count(coarse_count: int) -> str:
    if not is_releasable(coarse_count):
        return _("Fewer than 5")
    return _("%(count)s or more") % {"count": number_format(coarse_count)}


def coarsen_mean(mean: float | Decimal) -> Decimal:
    """Clamp mean to the reported range and round it half up to one decimal."""
    return min(max(round_half_up(mean, decimal_count=1), MIN_REPORTED_MEAN), MAX_REPORTED_MEAN)


def round_half_up(number: float | Decimal, *, decimal_count: int) -> Decimal:
    # The first rounding removes binary error: the float nearest to 3.15 is 3.1499999….
    return Decimal(f"{number:.9f}").quantize(Decimal(10) ** -decimal_count, ROUND_HALF_UP)
