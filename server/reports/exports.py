"""CSV rows, one for each team and scale, which suits a spreadsheet's pivot tables."""

from collections.abc import Iterable, Iterator

from django.utils.translation import gettext as _

from reports.labels import KIND_LABELS
from reports.selectors import TeamResult
from ui.csv_response import Row


def generate_rows(results: Iterable[TeamResult]) -> Iterator[Row]:
    yield [
        _("Team"),
        _("Closing date"),
        _("Submissions"),
        _("Area"),
        _("Type"),
        _("Average"),
        _("Limit"),
        _("Zone"),
    ]
    for result in results:
        if result.report is None:
            yield [result.team.name, result.survey.closes_on, _("Fewer than 5"), *[""] * 5]
            continue
        for score in result.report.profile.scores:
            yield [
                result.team.name,
                result.survey.closes_on,
                result.report.submission_count,
                score.labels.name,
                KIND_LABELS[score.scale.kind],
                score.mean,
                score.limit_note,
                score.zone.label,
            ]
