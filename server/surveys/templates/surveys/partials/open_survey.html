{% load i18n static ui %}
<section class="card panel">
  <img src="{% static 'ui/images/welcome.svg' %}" alt="">
  <div class="stack">
    <p class="pill">{% icon "calendar" %}{% blocktranslate with date=participation.survey.started_on %}Running since {{ date }}{% endblocktranslate %}</p>
    <h2 class="headline">{% blocktranslate with date=participation.survey.closes_on %}Open until {{ date }}{% endblocktranslate %}</h2>
    <dl class="stats">
      <div><dt>{% translate "Submissions" %}</dt><dd>{{ participation.count_text }}</dd></div>
      <div><dt>{% translate "Teams" %}</dt><dd>{{ team_codes|length }}</dd></div>
      <div><dt>{% translate "Days left, including today" %}</dt><dd>{{ participation.remaining_day_count }}</dd></div>
    </dl>
    <p class="caption">{% translate "Participation is shown in steps of 5 and never by team, so that nobody can tell who has just taken part." %}</p>
    <div class="cluster actions screen-only">
      {% if team_codes %}
        <a class="button{% if not awaiting_reports %} button--primary{% endif %}" href="{% url 'surveys:invitations' participation.survey.pk %}">{% icon "print" %}{% translate "All invitations" %}</a>
      {% endif %}
      <a class="button" href="{% url 'surveys:extend' participation.survey.pk %}">{% icon "calendar" %}{% translate "Extend survey" %}</a>
    </div>
  </div>
</section>
