{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/classes.html" as classes with context %}
{% set section = "studios" %}
{% set studio_path = "/admin/studios/" ~ studio.id %}

{% block title %}Deactivate Lentur {{ studio.name }}{% endblock %}

{% block content %}
{{ ui.page_header("Deactivate Lentur " ~ studio.name ~ "?", back=("Lentur " ~ studio.name, studio_path)) }}
{% if upcoming.count %}
{% call ui.notice(tone="warning") %}
  This studio has {{ upcoming.count | count_of("upcoming class", "upcoming classes") }}.
  Cancel them first, so that their clients are told.
  For a holiday, close the studio from the <a href="{{ build_url('/admin/schedule', studio=studio.id) }}">schedule</a> instead.
{% endcall %}
{{ classes.upcoming_table(upcoming) }}
{% else %}
{% call forms.confirmation("Deactivate studio", studio_path) %}
  <p>Clients will no longer see this studio in the app. Its bookings and payments are kept, and you can activate it again.</p>
{% endcall %}
{% endif %}
{% endblock %}
