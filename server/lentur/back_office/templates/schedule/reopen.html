{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Reopen{% endblock %}

{% block content %}
{% set closures_url = build_url("/admin/schedule/closures", studio=studio.id) %}
{{ ui.page_header("Reopen " ~ studio.name ~ "?", back=("Closed days", closures_url)) }}
{% call forms.confirmation("Reopen studio", closures_url, variant="") %}
  <dl class="facts">
    {{ ui.fact("Closed", schedule.day_range(closure.first_day, closure.last_day)) }}
    {{ ui.fact("Reason", closure.reason) }}
  </dl>
  <p>The classes of those days go back on the schedule, and their trainers get a push. Cancelled bookings stay cancelled, so those clients book again.</p>
{% endcall %}
{% endblock %}
