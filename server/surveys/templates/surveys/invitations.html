{% extends "ui/base.html" %}
{% load i18n static ui %}

{% block title %}{% translate "Invitations" %}{% endblock %}
{% block styles %}<link rel="stylesheet" href="{% static 'surveys/surveys.css' %}">{% endblock %}
{% block body_class %}page-invitations{% endblock %}

{% block content %}
  <a class="text-link text-link--back screen-only" href="{% url 'surveys:list' %}">{% icon "back" %}{% translate "Back to surveys" %}</a>
  <header class="spread screen-only">
    <div class="stack stack--tight">
      <h1>{% translate "Invitations" %}</h1>
      <p class="muted">{% translate "One A4 page for each team. Give it to that team only, on paper or as a PDF." %}</p>
    </div>
    {% include "ui/print_button.html" with is_primary=True %}
  </header>
  <div class="invitation-list">
    {% for team_code in team_codes %}
      {% include "surveys/partials/invitation.html" %}
    {% endfor %}
  </div>
{% endblock %}
