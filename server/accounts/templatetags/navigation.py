from django import template

from accounts.navigation import get_sections

register = template.Library()
register.simple_tag(get_sections)
