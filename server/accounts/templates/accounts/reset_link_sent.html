{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "Check your inbox" %}{% endblock %}
{% block illustration %}{% static 'ui/images/paper-boat.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "Check your inbox" %}</h1>
  <p class="muted">{% translate "If this address has an account, a link is on its way. It works once, for three days." %}</p>
{% endblock %}

{% block action %}
  <a class="button button--primary" href="{% url 'accounts:sign_in' %}">{% translate "Back to sign-in" %}</a>
{% endblock %}
