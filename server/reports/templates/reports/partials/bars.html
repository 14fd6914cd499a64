{% load l10n ui %}
<div class="card stack">
  <h3>{{ title }} <span class="caption">{{ hint }}</span></h3>
  <ul class="stack bar-list">
    {% for score in scores %}
      <li class="tone-{{ score.zone }}">
        <div class="score-row">
          <strong>{{ score.labels.name }}</strong>
          <div class="score-value">
            <span class="zone-label">{% icon score.zone %} {{ score.zone.label }}</span>
            {% include "reports/partials/mean.html" %}
          </div>
        </div>
        <div class="bar" style="--mean: {{ score.mean|unlocalize }}"></div>
      </li>
    {% endfor %}
  </ul>
  <div class="axis" aria-hidden="true">{% for tick in "12345" %}<span>{{ tick }}</span>{% endfor %}</div>
</div>
