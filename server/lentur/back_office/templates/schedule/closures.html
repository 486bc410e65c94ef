{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Closed days{% endblock %}

{% block content %}
{{ ui.page_header(
  "Close " ~ studio.name ~ "?" if impact else "Closed days",
  subtitle="Lentur " ~ studio.name,
  back=("Schedule", build_url("/admin/schedule", studio=studio.id))
) }}
{% if impact %}
{% call schedule.confirmation(form, impact, "Close and cancel classes", is_cancellation=true) %}
  <dl class="facts">
    {{ ui.fact("Closed", schedule.day_range(form.first_day.data, form.last_day.data)) }}
    {{ ui.fact("Reason", form.reason.data) }}
  </dl>
{% endcall %}
{% else %}
{{ ui.studio_switcher(selection) }}
<div class="columns">
  {% if closures %}
  {% call ui.table(["Days", "Reason", ""]) %}
    {% for closure in closures %}
    <tr>
      <td><strong>{{ schedule.day_range(closure.first_day, closure.last_day) }}</strong></td>
      <td data-label="Reason">{{ closure.reason }}</td>
      <td><div class="actions">{{ ui.link_button("Reopen", "/admin/schedule/closures/" ~ closure.id ~ "/reopen", variant="quiet small") }}</div></td>
    </tr>
    {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("calendar-off", "No closed days ahead", "Close the studio for a holiday: its classes are cancelled, clients are told, and weekly classes skip those days.") }}
  {% endif %}
  {% call forms.form(form, build_current_url(studio=studio.id), "card") %}
    <h2>Close {{ studio.name }}</h2>
    {{ forms.field(form.first_day) }}
    {{ forms.field(form.last_day) }}
    {{ forms.field(form.reason) }}
    {{ forms.buttons("Close studio") }}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
