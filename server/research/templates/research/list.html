{% extends "ui/base.html" %}
{% load i18n static ui %}

{% block title %}{% translate "Research" %}{% endblock %}

{% block content %}
  <header class="stack stack--tight">
    <h1>{% translate "Research" %}</h1>
    <p class="muted">{% translate "Aggregates of the results that people chose to share with research." %}</p>
  </header>
  <section class="card panel">
    <img src="{% static 'ui/images/notebook.svg' %}" alt="">
    <div class="stack">
      <h2 class="headline">{% translate "Next aggregate" %}</h2>
      <dl class="stats">
        <div><dt>{% translate "New submissions, in steps of 5" %}</dt><dd>{{ pending_count_text }}</dd></div>
      </dl>
      <p class="muted">{% translate "An aggregate needs at least 5 new submissions." %} {% translate "It combines all of them and deletes them for good, so no two aggregates overlap." %}</p>
      <form class="screen-only" method="post" action="{% url 'research:create' %}">
        {% csrf_token %}
        <button class="button button--primary"{% if not can_create %} disabled{% endif %}>{% icon "add" %}{% translate "Create aggregate" %}</button>
      </form>
    </div>
  </section>
  <section class="stack">
    <h2>{% translate "Aggregates" %}</h2>
    <div class="card">
      <ul class="rows">
        {% for snapshot in snapshots %}
          <li class="spread">
            <div>
              <a href="{% url 'research:detail' snapshot.pk %}">{% include "research/months.html" %}</a>
              <p class="caption">{% include "research/facts.html" %}</p>
            </div>
            {% url "research:csv" snapshot.pk as csv_url %}
            <div class="screen-only">{% include "ui/download_button.html" %}</div>
          </li>
        {% empty %}
          <li class="muted">{% translate "None yet. The first aggregate that you create will appear here." %}</li>
        {% endfor %}
      </ul>
    </div>
  </section>
{% endblock %}
