{% load ui %}{% for score in profile.resources|add:profile.demands %}{% with zone=score.zone %}
<td class="{{ score.scale.kind }} tone-{{ zone }}{% if score.is_pronounced %} is-pronounced{% endif %}">{% icon zone %}{{ score.limit_sign }}{{ score.mean }}<span class="visually-hidden"> {{ zone.label }}</span></td>
{% endwith %}{% endfor %}
