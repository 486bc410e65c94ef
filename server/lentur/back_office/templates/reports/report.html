{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "reports/charts.html" as charts %}
{% set section = "reports" %}
{% block title %}Reports{% endblock %}
{% block head %}<link rel="stylesheet" href="/admin/static/css/reports.css">{% endblock %}

{% block content %}
{% call ui.page_header(
  "Reports",
  eyebrow="Lentur " ~ studio.name ~ " · " ~ studio.zone | zone,
  subtitle=report and report.period.first_day | date ~ " – " ~ report.period.last_day | date
) %}
  {% if report %}
  {% for content in ["report", "bookings", "payments"] %}
  <a class="button quiet small" href="{{ build_url('/admin/reports/export', content=content, studio=studio.id, first_day=report.period.first_day, last_day=report.period.last_day) }}">
    {{ icon("download", size=16) }}<span class="visually-hidden">Download a spreadsheet of the</span> {{ content | capitalize }}
  </a>
  {% endfor %}
  {% endif %}
{% endcall %}
{{ ui.studio_switcher(selection) }}

<div class="period-picker">
  <nav class="presets" aria-label="Period">
    {% for label, (first_day, last_day) in presets.items() %}
    <a href="{{ build_url('/admin/reports', studio=studio.id, first_day=first_day, last_day=last_day) }}" {% if (first_day, last_day) == (form.first_day.data, form.last_day.data) %}aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  <form class="period-form" novalidate>
    <input type="hidden" name="studio" value="{{ studio.id }}">
    {{ forms.field(form.first_day) }}
    {{ forms.field(form.last_day) }}
    <button class="button">Show</button>
  </form>
</div>

{% if report %}
{% set total = report.classes.total %}
<dl class="stats">
  {{ ui.stat("Revenue", report.revenue.total.total_amount | rupiah, "After " ~ report.revenue.total.refund_amount | rupiah ~ " of refunds" if report.revenue.total.refund_amount else "No refunds") }}
  {{ ui.stat("Occupancy", charts.percent(total.occupancy) if total.capacity else "–", charts.count(total.booked_count) ~ " of " ~ charts.count(total.capacity) ~ " spots") }}
  {{ ui.stat("Attendance", charts.percent(total.attendance) if total.booked_count else "–", charts.count(total.no_show_count) ~ (" no-show" if total.no_show_count == 1 else " no-shows")) }}
  {{ ui.stat("Classes held", charts.count(total.class_count), total.hour_count | round | int | count_of("hour")) }}
</dl>
{% include "reports/revenue.html" %}
{% include "reports/classes.html" %}
{% include "reports/cards.html" %}
{% else %}
{{ ui.empty_state("chart-column", "Choose the days", "Correct the dates above, or pick one of the periods.") }}
{% endif %}
{% endblock %}
