{% load i18n ui %}
<section class="stack keep-together">
  <h2>{% translate "Where to change working conditions first" %}</h2>
  <div class="columns">
    {% for score in profile.top_priorities %}
      <article class="card priority stack tone-{{ score.zone }}">
        <p class="pill">{% icon score.zone %}{{ score.zone.label }}</p>
        <div class="score-title">
          <h3>{{ score.labels.name }}</h3>
          {% include "reports/partials/mean.html" %}
        </div>
        <ol class="steps">
          {% for recommendation in score.recommendations %}<li><span>{{ recommendation }}</span></li>{% endfor %}
        </ol>
      </article>
    {% endfor %}
  </div>
</section>
