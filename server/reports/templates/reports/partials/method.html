{% load i18n %}
<section class="method stack keep-together">
  <h2>{% translate "Method" %}</h2>
  <div class="columns">
    <div>
      <h3>{% translate "Questionnaire" %}</h3>
      <p class="caption">
        {% blocktranslate trimmed with start=survey.started_on end=survey.closes_on %}
          From {{ start }} to {{ end }}, employees could share their results voluntarily. Each of
          the 20 areas has four statements about the last four weeks, rated from 1 (never) to
          5 (always). The questionnaire is based on the Job Demands-Resources model and has not
          been psychometrically tested.
        {% endblocktranslate %}
      </p>
    </div>
    <div>
      <h3>{% translate "Zones" %}</h3>
      <p class="caption">
        {% blocktranslate trimmed %}
          A resource at 2.5 or below and a demand at 3.5 or above are development fields.
          A resource at 3.5 or above and a demand at 2.5 or below are buffer zones. These limits
          are for orientation and are not norms. The results inform a risk assessment, but do not
          replace one.
        {% endblocktranslate %}
      </p>
    </div>
    <div>
      <h3>{% translate "Anonymity" %}</h3>
      <p class="caption">
        {% blocktranslate trimmed %}
          A team gets a report only with at least 5 submissions. Averages are rounded to one
          decimal and limited to the range from 1.5 to 4.5, so that unanimous answers stay hidden.
          All other figures derive from these values. The single submissions have been deleted.
        {% endblocktranslate %}
      </p>
    </div>
  </div>
</section>
