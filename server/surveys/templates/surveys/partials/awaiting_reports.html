{% load i18n ui %}
<section class="card awaiting-reports spread">
  <div class="stack stack--tight">
    <h2>{% blocktranslate with date=participation.survey.closes_on %}Survey closed {{ date }}{% endblocktranslate %}</h2>
    <p class="muted prose">
      {% translate "Submissions" %}: <strong>{{ participation.count_text }}</strong>.
      {% translate "Each team with at least 5 gets a report. All single submissions are then deleted for good." %}
    </p>
  </div>
  <form class="screen-only" method="post" action="{% url 'surveys:create_reports' participation.survey.pk %}">
    {% csrf_token %}
    <button class="button button--primary">{% translate "Create reports" %}</button>
  </form>
</section>
