{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "No reports yet" %}{% endblock %}
{% block illustration %}{% static 'ui/images/hourglass.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "No reports yet" %}</h1>
  <p class="muted">{% translate "Reports appear here once a survey has closed and the coordinator has created them." %}</p>
{% endblock %}

{% block action %}
  {% if user.membership.role == "coordinator" %}
    <a class="button button--primary" href="{% url 'surveys:list' %}">{% translate "Back to surveys" %}</a>
  {% endif %}
{% endblock %}
