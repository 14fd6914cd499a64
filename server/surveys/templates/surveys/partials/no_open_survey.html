{% load i18n static ui %}
<section class="card panel">
  <img src="{% static 'ui/images/kite.svg' %}" alt="">
  <div class="stack">
    <h2 class="headline">{% translate "No survey is open" %}</h2>
    <ol class="steps muted">
      <li><span>{% translate "Choose a closing date. Each team gets its own code." %}</span></li>
      <li><span>{% translate "Hand out the invitations. Employees take part in the Leeway app." %}</span></li>
      <li><span>{% translate "After the closing date, create the team reports." %}</span></li>
    </ol>
    <div class="cluster actions screen-only">
      <a class="button{% if not awaiting_reports %} button--primary{% endif %}" href="{% url 'surveys:start' %}">{% icon "add" %}{% translate "Start a survey" %}</a>
    </div>
  </div>
</section>
