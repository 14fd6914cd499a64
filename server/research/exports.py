from collections.abc import Iterator

from django.utils.translation import gettext as _

from research.models import Snapshot
from ui.csv_response import Row


def generate_rows(snapshot: Snapshot) -> Iterator[Row]:
    yield [
        _("First month"),
        _("Last month"),
        _("Submissions"),
        _("Scale ID"),
        _("Scale"),
        _("Type"),
        _("Mean"),
        _("Standard deviation"),
    ]
    for statistics in snapshot.statistics:
        yield [
            f"{snapshot.first_month:%Y-%m}",
            f"{snapshot.last_month:%Y-%m}",
            snapshot.submission_count,
            statistics.scale.id,
            statistics.name,
            statistics.kind_label,
            statistics.mean,
            statistics.standard_deviation,
        ]
