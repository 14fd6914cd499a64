{% load i18n static %}
<article class="invitation">
  <img src="{% static 'ui/images/welcome.svg' %}" alt="">
  <div class="stack">
    <div class="stack stack--tight">
      <p class="eyebrow">{{ survey.organization.name }} · {{ team_code.team.name }}</p>
      <h2>{% translate "What helps you at work, and what wears you down?" %}</h2>
      <p class="muted">
        {% blocktranslate trimmed with date=survey.closes_on %}
          Help to improve your team’s working conditions. Take part by <strong>{{ date }}</strong>.
          It is voluntary and anonymous, and takes about 15 minutes.
        {% endblocktranslate %}
      </p>
    </div>
    <ol class="steps">
      <li><span>{% translate "Install the <strong>Leeway</strong> app on your phone. You need no account." %}{% if download_url %}<br>{{ download_url|urlize }}{% endif %}</span></li>
      <li><span>{% translate "Answer the five blocks under “Analysis”. You can pause at any time." %}</span></li>
      <li><span>{% translate "Under “Results”, tap “Share” and turn on “Share with my company”." %}</span></li>
      <li><span>{% translate "Enter these two codes and tap “Send”." %}</span></li>
    </ol>
    <dl class="columns">
      <div><dt>{% translate "Organisation code" %}</dt><dd class="code">{{ survey.organization.code }}</dd></div>
      <div><dt>{% translate "Team code" %}</dt><dd class="code">{{ team_code.code }}</dd></div>
    </dl>
    <div class="stack stack--tight">
      <h3>{% translate "Your company sees teams, not people" %}</h3>
      <p class="muted">
        {% blocktranslate trimmed %}
          Your answers and notes stay on your phone. The app sends only your average for each area,
          and shows you everything first. Your company gets rounded team averages after the survey
          has closed, and only for teams with at least 5 submissions. It never sees who took part.
        {% endblocktranslate %}
      </p>
    </div>
    <p class="caption">{% translate "Everyone in your team has the same codes. Please keep them within the team." %}</p>
  </div>
</article>
