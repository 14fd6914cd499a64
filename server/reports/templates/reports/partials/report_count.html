{% load i18n %}
{% blocktranslate trimmed count team_count=team_count %}
  Reports for {{ report_count }} of {{ team_count }} team
{% plural %}
  Reports for {{ report_count }} of {{ team_count }} teams
{% endblocktranslate %}
