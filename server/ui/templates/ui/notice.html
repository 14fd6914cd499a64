{% load ui %}
<p class="notice notice--{{ level }} screen-only" role="{% if level == 'error' %}alert{% else %}status{% endif %}">
  {% icon level %}<span>{{ text }}</span>
</p>
