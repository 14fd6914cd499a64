<span class="mean">{{ score.mean }}{% if score.limit_note %} <small>{{ score.limit_note }}</small>{% endif %}</span>
