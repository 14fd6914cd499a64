{% extends "ui/message_page.html" %}
{% load i18n %}

{% block title %}{% translate "Something went wrong" %}{% endblock %}

{% block message %}
  <h1>{% translate "Something went wrong" %}</h1>
  <p class="muted">{% translate "The fault is on our side. Try again in a moment." %}</p>
{% endblock %}

{# Django renders this page without the request, which the language form needs. #}
{% block footer %}{% endblock %}
