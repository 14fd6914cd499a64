{% load i18n ui %}
<section class="stack keep-together">
  {% if comparison %}
    <h2>{% blocktranslate with date=previous_survey.closes_on %}Change since {{ date }}{% endblocktranslate %}</h2>
    <div class="card stack">
      {% with counts=comparison.trend_counts %}
        <dl class="stats">
          <div class="tone-better"><dt>{% translate "Better" %}</dt><dd>{{ counts.better }}</dd></div>
          <div class="tone-harder"><dt>{% translate "Harder" %}</dt><dd>{{ counts.harder }}</dd></div>
          <div class="tone-similar"><dt>{% translate "About the same" %}</dt><dd>{{ counts.similar }}</dd></div>
        </dl>
      {% endwith %}
      <div>
        {% if comparison.notable_changes %}
          {% include "reports/partials/change_list.html" with changes=comparison.notable_changes %}
        {% endif %}
        {% if comparison.similar_changes %}
          <details class="disclosure">
            <summary class="text-link">{% translate "Areas that stayed about the same" %}{% icon "expand" %}</summary>
            {% include "reports/partials/change_list.html" with changes=comparison.similar_changes %}
          </details>
        {% endif %}
      </div>
      <p class="caption">{% translate "A change of less than 0.5 counts as about the same. Different people may have taken part each time." %}</p>
    </div>
  {% else %}
    <h2>{% translate "Change over time" %}</h2>
    <p class="card muted">{% translate "This is the team’s first report. The next one will show what has changed." %}</p>
  {% endif %}
</section>
