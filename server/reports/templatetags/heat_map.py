from functools import cache

from django import template
from django.template.loader import render_to_string
from django.utils.html import format_html_join
from django.utils.translation import get_language

from reports.scores import Profile, Score

register = template.Library()


@register.simple_tag(name="heat_map_cells")
def render_cells(profile: Profile) -> str:
    language = get_language()
    scores = [*profile.resources, *profile.demands]
    return format_html_join("", "{}", ([_render_cell(score, language)] for score in scores))


@cache
def _render_cell(score: Score, language: str) -> str:
    """Render score in the active language, for which the language parameter is the cache key.

    A scale has only 31 possible means, while 500 teams have 10,000 cells.
    """
    return render_to_string("reports/partials/heat_map_cell.html", {"score": score})
