{% extends "ui/form_page.html" %}
{% load i18n %}

{% block title %}{% translate "Set your password" %}{% endblock %}

{% block panel %}
  {% if validlink %}
    <h1>{% translate "Set your password" %}</h1>
    <p class="muted">{{ form.user.email }}</p>
    <form class="stack" method="post">
      {# Tells a password manager which account the new password belongs to. #}
      <input hidden autocomplete="username" value="{{ form.user.email }}">
      {% include "ui/form_fields.html" %}
      <button class="button button--primary">{% translate "Save and sign in" %}</button>
    </form>
  {% else %}
    <h1>{% translate "This link no longer works" %}</h1>
    <p class="muted">{% translate "It has been used already, or it is more than three days old." %}</p>
    <a class="button button--primary" href="{% url 'accounts:reset_password' %}">{% translate "Get a new link" %}</a>
  {% endif %}
{% endblock %}
