{% load i18n %}
<section class="stack keep-together">
  <div class="stack stack--tight">
    <h2 id="action-plan">{% translate "Action plan" %}</h2>
    <p class="muted">{% translate "Print the report, agree measures with the team, and file it with your psychosocial risk assessment." %}</p>
  </div>
  <div class="card">
    <div class="table-scroll" role="region" aria-labelledby="action-plan" tabindex="0">
      <table class="table action-plan">
        <thead>
          <tr>
            <th scope="col">{% translate "Area" %}</th>
            <th scope="col">{% translate "Measure" %}</th>
            <th scope="col">{% translate "Owner" %}</th>
            <th scope="col">{% translate "Review date" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for score in profile.top_priorities %}
            <tr><th scope="row">{{ score.labels.name }}</th><td></td><td></td><td></td></tr>
          {% endfor %}
          <tr><th scope="row" class="muted">{% translate "Other area" %}</th><td></td><td></td><td></td></tr>
        </tbody>
      </table>
    </div>
    <div class="columns signatures caption">
      <p>{% translate "Discussed with the team on" %}</p>
      <p>{% translate "Manager" %}</p>
      <p>{% translate "Staff representative" %}</p>
    </div>
  </div>
</section>
