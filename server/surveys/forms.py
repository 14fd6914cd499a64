from datetime import date
from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _


class ClosingDateForm(forms.Form):
    """Parses the date. Survey.clean() validates it; the bounds here only guide the picker."""

    closes_on = forms.DateField(
        label=_("Closing date"),
        help_text=_("The last day to take part. It can be extended later, but never shortened."),
        widget=forms.DateInput({"type": "date"}, format="%Y-%m-%d"),
    )

    def __init__(self, *args: Any, earliest_date: date, latest_date: date, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["closes_on"].widget.attrs.update(
            min=earliest_date.isoformat(), max=latest_date.isoformat()
        )
