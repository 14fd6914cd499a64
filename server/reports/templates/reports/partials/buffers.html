{% load i18n ui %}
<section class="stack keep-together">
  <h2>{% translate "What to protect" %}</h2>
  <div class="columns">
    {% for score in profile.top_buffers %}
      <article class="card strength stack stack--tight tone-buffer">
        <p class="zone-label">{% icon "buffer" %} {{ score.zone.label }}</p>
        <div class="score-title">
          <h3>{{ score.labels.buffer }}</h3>
          {% include "reports/partials/mean.html" %}
        </div>
        <p class="caption">{{ score.labels.name }}</p>
      </article>
    {% empty %}
      <p class="card muted">{% translate "No area is a buffer zone yet. Strengthening one resource is a good place to begin." %}</p>
    {% endfor %}
  </div>
</section>
