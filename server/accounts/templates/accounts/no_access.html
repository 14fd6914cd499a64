{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "No access yet" %}{% endblock %}
{% block illustration %}{% static 'ui/images/anchor.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "No access yet" %}</h1>
  <p class="muted">{% translate "Your account does not belong to an organisation. Ask the operator of this server to add you." %}</p>
{% endblock %}

{% block action %}{% endblock %}
