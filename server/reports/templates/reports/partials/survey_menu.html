{% load i18n ui %}
{% if surveys|length > 1 %}
  <details class="menu">
    <summary class="button button--outlined">
      {% icon "calendar" %}<span class="visually-hidden">{% translate "Choose a survey:" %}</span>
      {{ survey.closes_on }}{% icon "expand" %}
    </summary>
    <ul class="card">
      {% for option in surveys %}
        <li>
          <a class="tab" href="{% if team %}{% url 'reports:team' team.pk option.pk %}{% else %}{% url 'reports:overview' option.pk %}{% endif %}"{% if option == survey %} aria-current="page"{% endif %}>{{ option.closes_on }}</a>
        </li>
      {% endfor %}
    </ul>
  </details>
{% endif %}
