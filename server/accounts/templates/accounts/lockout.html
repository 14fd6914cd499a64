{% extends "ui/message_page.html" %}
{% load i18n static %}

{% block title %}{% translate "Too many attempts" %}{% endblock %}
{% block illustration %}{% static 'ui/images/hourglass.svg' %}{% endblock %}

{% block message %}
  <h1>{% translate "Too many attempts" %}</h1>
  <p class="muted">{% blocktranslate %}Sign-in for this address is paused for {{ minute_count }} minutes. Setting a new password lets you in at once.{% endblocktranslate %}</p>
{% endblock %}

{% block action %}
  <a class="button button--primary" href="{% url 'accounts:reset_password' %}">{% translate "Reset your password" %}</a>
{% endblock %}
