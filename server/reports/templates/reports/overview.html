{% extends "reports/base.html" %}
{% load i18n %}

{% block title %}{{ organization.name }}, {{ survey.closes_on }}{% endblock %}
{% block body_class %}page-landscape{% endblock %}

{% block content %}
  <header class="spread">
    <div class="stack stack--tight">
      <h1>{{ organization.name }}</h1>
      <p class="muted">
        {% blocktranslate with date=survey.closes_on %}Survey closed {{ date }}{% endblocktranslate %} ·
        <span class="phrase">{% include "reports/partials/report_count.html" with report_count=overview.reports|length team_count=overview.results|length %}</span>
      </p>
    </div>
    <div class="cluster actions screen-only">
      {% include "reports/partials/survey_menu.html" %}
      {% url "reports:overview_csv" survey.pk as csv_url %}
      {% include "ui/download_button.html" %}
      {% include "ui/print_button.html" %}
    </div>
  </header>
  {% if overview.profile %}
    {% include "reports/partials/summary.html" with profile=overview.profile %}
    {% include "reports/partials/heat_map.html" %}
    {% include "reports/partials/priorities.html" with profile=overview.profile %}
    {% include "reports/partials/method.html" %}
  {% else %}
    {% include "reports/partials/all_suppressed.html" %}
  {% endif %}
{% endblock %}
