{% extends "reports/base.html" %}
{% load i18n static %}

{% block title %}{{ team.name }}, {{ survey.closes_on }}{% endblock %}

{% block content %}
  {% include "reports/partials/team_header.html" %}
  <div class="empty-state stack">
    <img src="{% static 'ui/images/anchor.svg' %}" alt="">
    <h2>{% translate "Fewer than 5 submissions" %}</h2>
    <p class="muted">{% translate "To protect those who took part, this team has no report, and its submissions count towards no figure. A small team can join a related one for the next survey." %}</p>
  </div>
{% endblock %}
