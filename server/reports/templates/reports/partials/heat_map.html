{% load heat_map i18n ui %}
<section class="stack">
  <div class="spread">
    <h2 id="heat-map">{% translate "Teams by area" %}</h2>
    <ul class="cluster">
      <li class="pill tone-development">{% icon "development" %}{% translate "Development field" %}</li>
      <li class="pill tone-neutral">{% icon "neutral" %}{% translate "Neutral" %}</li>
      <li class="pill tone-buffer">{% icon "buffer" %}{% translate "Buffer zone" %}</li>
    </ul>
  </div>
  <div class="card stack">
    <div class="table-scroll" role="region" aria-labelledby="heat-map" tabindex="0">
      {% with resources=overview.profile.resources demands=overview.profile.demands %}
        <table class="heat-map">
          <colgroup></colgroup>
          <colgroup span="{{ resources|length }}"></colgroup>
          <colgroup span="{{ demands|length }}"></colgroup>
          <thead>
            <tr>
              <th class="team-heading" scope="col" rowspan="2">{% translate "Team" %}</th>
              <th scope="colgroup" colspan="{{ resources|length }}">{% translate "Resources" %} <span class="caption">{% translate "higher is better" %}</span></th>
              <th scope="colgroup" colspan="{{ demands|length }}">{% translate "Demands" %} <span class="caption">{% translate "lower is better" %}</span></th>
            </tr>
            <tr>
              {% for score in resources|add:demands %}
                <th class="scale-heading {{ score.scale.kind }}" scope="col"><span>{{ score.labels.name }}</span></th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            <tr>
              <th class="team-heading" scope="row">
                {% translate "All reports" %}
                <small class="caption">{% blocktranslate with count=overview.submission_count %}{{ count }} submissions{% endblocktranslate %}</small>
              </th>
              {% heat_map_cells overview.profile %}
            </tr>
          </tbody>
          <tbody>
            {% for result in overview.results %}
              <tr>
                <th class="team-heading" scope="row">
                  <a href="{% url 'reports:team' result.team.pk survey.pk %}">{{ result.team.name }}</a>
                  {% if result.report %}
                    <small class="caption">{% blocktranslate with count=result.report.submission_count %}{{ count }} submissions{% endblocktranslate %}</small>
                  {% endif %}
                </th>
                {% if result.report %}
                  {% heat_map_cells result.report.profile %}
                {% else %}
                  <td class="is-suppressed" colspan="{{ overview.profile.scores|length }}">{% icon "lock" %}{% translate "Fewer than 5 submissions" %}</td>
                {% endif %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% endwith %}
    </div>
    <p class="caption">{% translate "Solid cells are at least 1.0 from the midpoint of 3. ≤1.5 means 1.5 or below, and ≥4.5 means 4.5 or above. “All reports” weights each team by its submissions and leaves out teams with fewer than 5." %}</p>
  </div>
</section>
