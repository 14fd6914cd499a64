{% extends "ui/base.html" %}
{% load static %}

{% block styles %}<link rel="stylesheet" href="{% static 'reports/reports.css' %}">{% endblock %}
