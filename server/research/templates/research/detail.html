{% extends "ui/base.html" %}
{% load i18n l10n static ui %}

{% block title %}{% include "research/months.html" %}{% endblock %}
{% block styles %}<link rel="stylesheet" href="{% static 'research/research.css' %}">{% endblock %}

{% block content %}
  <a class="text-link text-link--back screen-only" href="{% url 'research:list' %}">{% icon "back" %}{% translate "All aggregates" %}</a>
  <header class="spread">
    <div class="stack stack--tight">
      <h1 id="months">{% include "research/months.html" %}</h1>
      <p class="muted">{% include "research/facts.html" %}</p>
    </div>
    <div class="cluster actions screen-only">
      {% url "research:csv" snapshot.pk as csv_url %}
      {% include "ui/download_button.html" %}
      {% include "ui/print_button.html" %}
    </div>
  </header>
  <div class="card stack">
    <div class="table-scroll" role="region" aria-labelledby="months" tabindex="0">
      <table class="table">
        <thead>
          <tr>
            <th scope="col">{% translate "Scale" %}</th>
            <td class="range-column" aria-hidden="true">
              <div class="spread caption">{% for tick in "12345" %}<span>{{ tick }}</span>{% endfor %}</div>
            </td>
            <th scope="col" class="numeric">{% translate "Mean" %}</th>
            <th scope="col" class="numeric"><abbr title="{% translate 'Standard deviation' %}">SD</abbr></th>
          </tr>
        </thead>
        <tbody>
          {% for statistics in snapshot.statistics %}
            <tr>
              <th scope="row">{{ statistics.name }} <span class="caption">{{ statistics.kind_label }}</span></th>
              <td class="range-column" aria-hidden="true">
                <div class="range" style="--mean: {{ statistics.mean|unlocalize }}; --deviation: {{ statistics.standard_deviation|unlocalize }}"></div>
              </td>
              <td class="numeric">{{ statistics.mean }}</td>
              <td class="numeric">{{ statistics.standard_deviation }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    <p class="caption range-column">{% translate "The dot marks the mean, and the band one standard deviation on each side." %}</p>
    <p class="caption">{% translate "Scales run from 1 to 5. SD is the sample standard deviation (n − 1). Participants select themselves, and one person can contribute several analyses. The questionnaire has not been psychometrically tested." %}</p>
  </div>
{% endblock %}
