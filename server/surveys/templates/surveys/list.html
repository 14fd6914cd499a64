{% extends "ui/base.html" %}
{% load i18n static %}

{% block title %}{% translate "Surveys" %}{% endblock %}
{% block styles %}<link rel="stylesheet" href="{% static 'surveys/surveys.css' %}">{% endblock %}

{% block content %}
  <header class="stack stack--tight">
    <h1>{% translate "Surveys" %}</h1>
    <p class="muted">{{ organization.name }}</p>
  </header>
  {% for participation in awaiting_reports %}
    {% include "surveys/partials/awaiting_reports.html" %}
  {% endfor %}
  {% if open_participation %}
    {% include "surveys/partials/open_survey.html" with participation=open_participation %}
    {% include "surveys/partials/team_codes.html" with survey=open_participation.survey %}
  {% else %}
    {% include "surveys/partials/no_open_survey.html" %}
  {% endif %}
  {% if history %}
    {% include "surveys/partials/history.html" %}
  {% endif %}
{% endblock %}
