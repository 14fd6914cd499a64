{% load i18n ui %}
{% if not user.membership.team_id %}
  <a class="text-link text-link--back screen-only" href="{% url 'reports:overview' survey.pk %}">{% icon "back" %}{% translate "All teams" %}</a>
{% endif %}
<header class="spread">
  <div class="stack stack--tight">
    <h1>{{ team.name }}</h1>
    <p class="muted">
      {{ team.organization.name }} ·
      <span class="phrase">{% blocktranslate with date=survey.closes_on %}Survey closed {{ date }}{% endblocktranslate %}</span>
      {% if report %}
        · <span class="phrase">{% blocktranslate with count=report.submission_count %}{{ count }} submissions{% endblocktranslate %}</span>
      {% endif %}
    </p>
  </div>
  <div class="cluster actions screen-only">
    {% include "reports/partials/survey_menu.html" %}
    {% if report %}
      {% url "reports:team_csv" team.pk survey.pk as csv_url %}
      {% include "ui/download_button.html" %}
      {% include "ui/print_button.html" with is_primary=True %}
    {% endif %}
  </div>
</header>
