{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "Page not found" %}{% endblock %}
{% block illustration %}{% static 'ui/images/compass.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "Page not found" %}</h1>
  <p class="muted">{% translate "The link may be out of date, or your account may not have access to this page." %}</p>
{% endblock %}
