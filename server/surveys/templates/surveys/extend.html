{% extends "ui/form_page.html" %}
{% load i18n static ui %}

{% block title %}{% translate "Extend survey" %}{% endblock %}
{% block illustration %}{% static 'ui/images/hourglass.svg' %}{% endblock %}

{% block panel %}
  <h1>{% translate "Extend survey" %}</h1>
  <p class="muted">{% blocktranslate with date=closes_on %}The closing date is {{ date }}. The codes stay the same, but printed invitations will show the old date.{% endblocktranslate %}</p>
  <form class="stack" method="post">
    {% include "ui/form_fields.html" %}
    <button class="button button--primary">{% translate "Save closing date" %}</button>
  </form>
  <a class="text-link" href="{% url 'surveys:list' %}">{% icon "back" %}{% translate "Back to surveys" %}</a>
{% endblock %}
