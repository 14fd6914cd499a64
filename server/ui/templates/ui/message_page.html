{% extends "ui/base.html" %}
{% load i18n static %}

{% block content %}
  <div class="empty-state stack">
    <img src="{% block illustration %}{% static 'ui/images/lifebuoy.svg' %}{% endblock %}" alt="">
    {% block message %}{% endblock %}
    {% block action %}
      <a class="button button--primary" href="{% url 'accounts:home' %}">{% translate "Go to the start page" %}</a>
    {% endblock %}
  </div>
{% endblock %}
