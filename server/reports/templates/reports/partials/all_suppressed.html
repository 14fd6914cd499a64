{% load i18n static %}
<div class="empty-state stack">
  <img src="{% static 'ui/images/anchor.svg' %}" alt="">
  <h2>{% translate "Every team had fewer than 5 submissions" %}</h2>
  <p class="muted">{% translate "To protect those who took part, this survey has no results. Next time, allow longer or combine small teams." %}</p>
</div>
