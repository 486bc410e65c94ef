{# How a class is named outside the schedule. #}
{% import "macros/ui.html" as ui with context %}

{% macro describe(class_session) -%}
{{ class_session.starts_at | datetime(class_session.studio.zone) }} · Lentur {{ class_session.studio.name }}
{%- endmacro %}

{% macro status_tag(class_session) %}
{% if class_session.cancellation_reason == "closure" %}{{ ui.tag("Studio closed") }}
{% elif class_session.cancellation_reason == "trainer_unavailable" %}{{ ui.tag("Needs a trainer", "warning") }}
{% elif class_session.status == "cancelled" %}{{ ui.tag("Cancelled", "danger") }}
{% elif has_ended(class_session) %}{{ ui.tag("Finished") }}
{% elif has_started(class_session) %}{{ ui.tag("In progress", "success") }}
{% elif class_session.spots_left == 0 %}{{ ui.tag("Full", "accent") }}
{% endif %}
{% endmacro %}

{# `upcoming` is a `lentur.timetable.protection.UpcomingClasses`. #}
{% macro upcoming_table(upcoming) %}
{% call ui.table(["Class", "When", "Booked>"]) %}
  {% for class_session in upcoming.earliest %}
  <tr>
    <td><a class="row-link" href="/admin/classes/{{ class_session.id }}">{{ class_session.title }}</a></td>
    <td>{{ describe(class_session) }}</td>
    <td class="numeric" data-label="Booked">{{ class_session.booked_count }}/{{ class_session.capacity }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% if upcoming.count > upcoming.earliest | length %}
<p class="muted">And {{ upcoming.count - upcoming.earliest | length }} more. A weekly class can be changed or cancelled in one go.</p>
{% endif %}
{% endmacro %}
