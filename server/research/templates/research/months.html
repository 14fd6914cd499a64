{% load i18n %}{% spaceless %}
{% if snapshot.first_month == snapshot.last_month %}
  {{ snapshot.first_month|date:"YEAR_MONTH_FORMAT" }}
{% else %}
  {% blocktranslate with start=snapshot.first_month|date:"YEAR_MONTH_FORMAT" end=snapshot.last_month|date:"YEAR_MONTH_FORMAT" %}{{ start }} to {{ end }}{% endblocktranslate %}
{% endif %}
{% endspaceless %}
