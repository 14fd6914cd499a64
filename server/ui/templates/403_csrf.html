{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "This form has expired" %}{% endblock %}
{% block illustration %}{% static 'ui/images/hourglass.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "This form has expired" %}</h1>
  <p class="muted">{% translate "Nothing was changed. Allow cookies for this site, reload the page and try again." %}</p>
{% endblock %}

{# Without cookies, the language form would fail in the same way. #}
{% block footer %}{% endblock %}
