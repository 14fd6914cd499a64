from decimal import Decimal

from django import template
from django.utils.formats import number_format
from django.utils.html import format_html

register = template.Library()


@register.simple_tag(name="icon")
def render_icon(name: str) -> str:
    """Render a symbol of ui/icons.html. Icons are decorative; adjacent text names them."""
    return format_html('<svg class="icon" aria-hidden="true"><use href="#icon-{}"/></svg>', name)


@register.filter(name="signed")
def format_signed(number: Decimal) -> str:
    sign = "+" if number > 0 else "−" if number < 0 else ""
    return sign + number_format(abs(number))
