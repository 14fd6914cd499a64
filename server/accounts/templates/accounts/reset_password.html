{% extends "ui/form_page.html" %}
{% load i18n ui %}

{% block title %}{% translate "Reset your password" %}{% endblock %}

{% block panel %}
  <h1>{% translate "Reset your password" %}</h1>
  <p class="muted">{% translate "We will email you a link to set a new one." %}</p>
  <form class="stack" method="post">
    {% include "ui/form_fields.html" %}
    <button class="button button--primary">{% translate "Send link" %}</button>
  </form>
  <a class="text-link" href="{% url 'accounts:sign_in' %}">{% icon "back" %}{% translate "Back to sign-in" %}</a>
{% endblock %}
