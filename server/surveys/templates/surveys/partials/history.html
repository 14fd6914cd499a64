{% load i18n ui %}
<section class="stack">
  <h2>{% translate "Earlier surveys" %}</h2>
  <div class="card">
    <ul class="rows">
      {% for survey in history %}
        <li class="spread">
          <div>
            <strong>{% blocktranslate with start=survey.started_on end=survey.closes_on %}{{ start }} to {{ end }}{% endblocktranslate %}</strong>
            <p class="caption">
              {% include "reports/partials/report_count.html" with report_count=survey.report_count team_count=survey.team_count %}
              {% if survey.report_count %}· {% blocktranslate with count=survey.submission_count %}{{ count }} submissions{% endblocktranslate %}{% endif %}
            </p>
          </div>
          <a class="text-link screen-only" href="{% url 'reports:overview' survey.pk %}">
            {% translate "View results" %}<span class="visually-hidden">: {{ survey.closes_on }}</span>{% icon "next" %}
          </a>
        </li>
      {% endfor %}
    </ul>
  </div>
</section>
