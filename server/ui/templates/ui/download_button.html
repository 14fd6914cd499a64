{% load i18n ui %}
<a class="button" href="{{ csv_url }}">{% icon "download" %}{% translate "Download CSV" %}</a>
