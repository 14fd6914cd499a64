{% load i18n %}
{% with top=profile.top_priorities.0 counts=profile.zone_counts %}
  <div class="card columns columns--wide summary keep-together">
    <div class="stack stack--tight">
      {% if counts.development %}
        <p class="headline">{% translate "Main focus:" %} <span class="phrase">{{ top.labels.development }}</span></p>
        <p class="muted">{% translate "Development fields are high demands and low resources. Buffer zones are the opposite, and protect health." %}</p>
      {% else %}
        <p class="headline">{% translate "No area is a development field." %}</p>
        <p class="muted">{% translate "Averages drift to the middle and can hide individual strain, so the top three areas are still worth a conversation." %}</p>
      {% endif %}
    </div>
    <div class="stack">
      <div class="zone-strip">
        {% for zone, count in counts.items %}
          {% if count %}<span class="tone-{{ zone }}" style="--count: {{ count }}"></span>{% endif %}
        {% endfor %}
      </div>
      <dl class="stats spread">
        <div class="tone-development">
          <dt>{% blocktranslate count count=counts.development context "count" %}Development field{% plural %}Development fields{% endblocktranslate %}</dt>
          <dd>{{ counts.development }}</dd>
        </div>
        <div class="tone-neutral">
          <dt>{% translate "Neutral" %}</dt>
          <dd>{{ counts.neutral }}</dd>
        </div>
        <div class="tone-buffer">
          <dt>{% blocktranslate count count=counts.buffer context "count" %}Buffer zone{% plural %}Buffer zones{% endblocktranslate %}</dt>
          <dd>{{ counts.buffer }}</dd>
        </div>
      </dl>
    </div>
  </div>
{% endwith %}
