{% extends "ui/base.html" %}
{% load static %}

{% block content %}
  <div class="card panel panel--form">
    <img src="{% block illustration %}{% static 'ui/images/welcome.svg' %}{% endblock %}" alt="">
    <div class="stack">{% block panel %}{% endblock %}</div>
  </div>
{% endblock %}
