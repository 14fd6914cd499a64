{% extends "ui/message_page.html" %}
{% load i18n %}

{% block title %}{% translate "That request didn’t work" %}{% endblock %}

{% block message %}
  <h1>{% translate "That request didn’t work" %}</h1>
  <p class="muted">{% translate "The server could not read it. Go back and try again." %}</p>
{% endblock %}

{# After an invalid Host header, the language form would fail in the same way. #}
{% block footer %}{% endblock %}
