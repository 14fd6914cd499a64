{% load i18n navigation static %}<!doctype html>
{% get_current_language as current_language %}
<html lang="{{ current_language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Leeway</title>
    <link rel="icon" href="{% static 'ui/images/app-icon.svg' %}">
    <link rel="stylesheet" href="{% static 'ui/css/theme.css' %}">
    <link rel="stylesheet" href="{% static 'ui/css/layout.css' %}">
    <link rel="stylesheet" href="{% static 'ui/css/components.css' %}">
    {% block styles %}{% endblock %}
    <script defer src="{% static 'ui/print.js' %}"></script>
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <a class="skip-link" href="#content">{% translate "Skip to content" %}</a>
    {% include "ui/icons.html" %}
    <header class="site-header">
      <a class="brand" href="{% url 'accounts:home' %}">
        <img src="{% static 'ui/images/app-icon.svg' %}" alt="" width="38" height="38">Leeway
      </a>
      {% if user.is_authenticated %}
        {% get_sections user as sections %}
        {% if sections|length > 1 %}
          <nav class="cluster" aria-label="{% translate 'Sections' %}">
            {% for section in sections %}
              <a class="tab" href="{{ section.url }}"{% if section.namespace == request.resolver_match.namespace %} aria-current="true"{% endif %}>{{ section.label }}</a>
            {% endfor %}
          </nav>
        {% endif %}
        <form method="post" action="{% url 'accounts:sign_out' %}">
          {% csrf_token %}
          <button class="tab">{% translate "Sign out" %}</button>
        </form>
      {% endif %}
    </header>
    <main id="content">
      {% for message in messages %}
        {% include "ui/notice.html" with level=message.level_tag text=message %}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
    {% block footer %}
      <footer class="site-footer spread">
        <p class="caption">{% translate "Leeway reports on teams, never on individuals." %}</p>
        <form class="cluster" method="post" action="{% url 'set_language' %}">
          {% csrf_token %}
          <button class="tab" name="language" value="en-gb" lang="en"{% if current_language == "en-gb" %} aria-current="true"{% endif %}>English</button>
          <button class="tab" name="language" value="de" lang="de"{% if current_language == "de" %} aria-current="true"{% endif %}>Deutsch</button>
        </form>
      </footer>
    {% endblock %}
  </body>
</html>
