{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}New class{% endblock %}

{% block content %}
{% set week_url = build_url("/admin/schedule", studio=studio.id, week=request.query_params.get("day")) %}
{{ ui.page_header("New class", subtitle="Lentur " ~ studio.name, back=("Schedule", week_url)) }}
{{ ui.studio_switcher(selection) }}
{% if has_trainer %}
{% call forms.form(form, build_current_url(studio=studio.id), "class-form") %}
  <div class="columns equal">
    {% call schedule.class_fields(form, studio) %}
      {{ forms.field(form.is_weekly) }}
      <div class="stack weekly-fields">{{ forms.field(form.weekdays) }}{{ forms.field(form.last_day) }}</div>
    {% endcall %}
  </div>
  {{ forms.buttons("Add to schedule", week_url) }}
{% endcall %}
{% else %}
{{ schedule.no_trainer_state(studio) }}
{% endif %}
{% endblock %}
