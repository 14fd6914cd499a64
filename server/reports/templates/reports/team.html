{% extends "reports/base.html" %}
{% load i18n %}

{% block title %}{{ team.name }}, {{ survey.closes_on }}{% endblock %}

{% block content %}
  {% include "reports/partials/team_header.html" %}
  {% with profile=report.profile %}
    {% include "reports/partials/summary.html" %}
    {% include "reports/partials/priorities.html" %}
    {% include "reports/partials/buffers.html" %}
    <section class="stack keep-together">
      <h2>{% translate "All areas" %}</h2>
      <div class="columns columns--wide">
        {% include "reports/partials/bars.html" with scores=profile.resources title=_("Resources") hint=_("longer is better") %}
        {% include "reports/partials/bars.html" with scores=profile.demands title=_("Demands") hint=_("shorter is better") %}
      </div>
    </section>
    {% include "reports/partials/changes.html" %}
    {% include "reports/partials/action_plan.html" %}
    {% include "reports/partials/method.html" %}
  {% endwith %}
{% endblock %}
