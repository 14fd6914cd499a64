{% load i18n ui %}
<section class="stack">
  <div class="spread">
    <h2>{% translate "Team codes" %}</h2>
    <p class="cluster"><span class="muted">{% translate "Organisation code" %}</span> <span class="code code-chip">{{ organization.code }}</span></p>
  </div>
  <div class="card">
    <ul class="rows">
      {% for team_code in team_codes %}
        <li class="code-row">
          <strong>{{ team_code.team.name }}</strong>
          <span class="code code-chip">{{ team_code.code }}</span>
          <a class="text-link screen-only" href="{% url 'surveys:invitations' survey.pk team_code.team_id %}">
            {% translate "Invitation" %}<span class="visually-hidden">: {{ team_code.team.name }}</span>{% icon "next" %}
          </a>
        </li>
      {% empty %}
        <li class="muted">{% translate "There are no teams yet. Ask the operator of this server to add them, and their codes will appear here." %}</li>
      {% endfor %}
    </ul>
  </div>
</section>
