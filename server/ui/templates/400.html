{% extends "ui/message_page.html" %}
{% load i18n %}

{% block title %}{% translate "That request didn’t work" %}{% endblock %}

{% block message %}
  <h1>{% translate "That request didn’t work" %}</h1>
  <p class="muted">{% translate "The server could not read it. Go back and try again." %}</p>
{% endblock %}

{# Django renders this page without the request, which the language form needs. #}
{% block footer %}{% endblock %}
