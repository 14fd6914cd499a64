{% csrf_token %}
{% for error in form.non_field_errors %}
  {% include "ui/notice.html" with level="error" text=error %}
{% endfor %}
{% for field in form %}
  <div class="field">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {{ field.errors }}
    {% if field.help_text %}
      <p class="caption" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
    {% endif %}
  </div>
{% endfor %}
