{% extends "ui/form_page.html" %}
{% load i18n static ui %}

{% block title %}{% translate "Start a survey" %}{% endblock %}
{% block illustration %}{% static 'ui/images/kite.svg' %}{% endblock %}

{% block panel %}
  <h1>{% translate "Start a survey" %}</h1>
  <p class="muted">{% translate "A survey runs for at least 7 days. Three weeks also reach people who work shifts or are on holiday." %}</p>
  <form class="stack" method="post">
    {% include "ui/form_fields.html" %}
    <button class="button button--primary">{% translate "Start survey" %}</button>
  </form>
  <a class="text-link" href="{% url 'surveys:list' %}">{% icon "back" %}{% translate "Back to surveys" %}</a>
{% endblock %}
