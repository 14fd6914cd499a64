{% load ui %}<td class="{{ score.scale.kind }} tone-{{ score.zone }}{% if score.is_pronounced %} is-pronounced{% endif %}">
  {% icon score.zone %}{{ score.limit_sign }}{{ score.mean }}<span class="visually-hidden"> {{ score.zone.label }}</span>
</td>
