{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "This is not available to you" %}{% endblock %}
{% block illustration %}{% static 'ui/images/anchor.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "This is not available to you" %}</h1>
  <p class="muted">{% translate "Your account does not allow this action." %}</p>
{% endblock %}
