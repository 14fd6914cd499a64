import codecs
from collections.abc import Iterable, Sequence
from decimal import Decimal

from defusedcsv import csv
from django.http import HttpResponse
from django.utils.formats import get_format, number_format
from django.utils.http import content_disposition_header
from django.utils.text import slugify

Row = Sequence[object]


def create_csv_response(*, name: str, rows: Iterable[Row]) -> HttpResponse:
    """Return a download that a spreadsheet in the active language opens correctly."""
    filename = f"leeway-{slugify(name, allow_unicode=True)}.csv"
    response = HttpResponse(content_type="text/csv; charset=utf-8")
    response["Content-Disposition"] = content_disposition_header(True, filename) or ""
    # Without a byte order mark, Excel decodes the file with a legacy code page.
    response.write(codecs.BOM_UTF8)
    delimiter = ";" if get_format("DECIMAL_SEPARATOR") == "," else ","
    writer = csv.writer(response, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerows(map(_localize_decimals, rows))
    return response


def _localize_decimals(row: Row) -> Row:
    return [number_format(cell) if isinstance(cell, Decimal) else cell for cell in row]
