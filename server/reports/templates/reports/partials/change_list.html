{% load i18n ui %}
<ul class="change-list">
  {% for change in changes %}
    <li class="tone-{{ change.trend }}">
      <div>
        <strong>{{ change.later.labels.name }}</strong>
        <p class="caption">
          {% blocktranslate with earlier=change.earlier.mean_text later=change.later.mean_text %}From {{ earlier }} to {{ later }}{% endblocktranslate %}
          · {{ change.trend.label }}
        </p>
      </div>
      <span class="pill">{% icon change.direction %}{{ change.delta|signed }}</span>
    </li>
  {% endfor %}
</ul>
