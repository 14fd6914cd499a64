{% load i18n ui %}
<button class="button{% if is_primary %} button--primary{% endif %}" type="button" data-print>{% icon "print" %}{% translate "Print" %}</button>
