{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Edit class{% endblock %}

{% block content %}
{% if impact %}
{{ schedule.class_header("Save these changes?", summary) }}
{% call schedule.confirmation(form, impact, "Confirm changes") %}
  {% if list_changes() %}{{ schedule.change_list(list_changes()) }}{% else %}<p>You have changed nothing.</p>{% endif %}
{% endcall %}
{% else %}
{{ schedule.class_header("Edit class", summary) }}
{% call forms.form(form, class="class-form") %}
  <div class="columns equal">
    {% call schedule.class_fields(form, studio) %}
      {% if rules %}
      <div class="scope-options">{{ forms.field(form.scope) }}</div>
      {% else %}
      <input type="hidden" name="scope" value="class">
      {% endif %}
    {% endcall %}
  </div>
  {% if summary.booked_count %}
  <p class="muted">{{ summary.booked_count | count_of("person is", "people are") }} booked. They keep the price that they booked at.</p>
  {% endif %}
  {{ forms.buttons("Save changes", summary.url) }}
{% endcall %}
{% endif %}
{% endblock %}
