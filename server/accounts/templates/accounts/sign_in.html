{% extends "ui/form_page.html" %}
{% load i18n %}

{% block title %}{% translate "Sign in" %}{% endblock %}

{% block panel %}
  <h1>{% translate "Sign in" %}</h1>
  <p class="muted">{% translate "Surveys and team reports for better working conditions." %}</p>
  <form class="stack" method="post">
    {% include "ui/form_fields.html" %}
    <button class="button button--primary">{% translate "Sign in" %}</button>
  </form>
  <a class="text-link" href="{% url 'accounts:reset_password' %}">{% translate "Forgot your password?" %}</a>
  <p class="caption">{% translate "Taking part in a survey? You need no account, only the Leeway app." %}</p>
{% endblock %}
