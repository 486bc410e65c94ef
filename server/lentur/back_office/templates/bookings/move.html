{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/classes.html" as classes with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}
{% set zone = selection.current.zone %}

{% block title %}Move to another class{% endblock %}

{% block content %}
{{ parts.action_header("Move to another class", booking) }}
{{ ui.studio_switcher(selection) }}
<div class="section-header">
  <h2>{{ day | day }} · {{ zone | zone }}</h2>
  <form class="actions">
    <input type="hidden" name="studio" value="{{ selection.current.id }}">
    <a class="button quiet" href="{{ build_current_url(day=day - timedelta(days=1)) }}" aria-label="Previous day">{{ icon("chevron-left") }}</a>
    <a class="button quiet" href="{{ build_current_url(day=day + timedelta(days=1)) }}" aria-label="Next day">{{ icon("chevron-right") }}</a>
    <input class="inline" type="date" name="day" value="{{ day }}" min="2000-01-01" max="2099-12-31" aria-label="Day" required>
    <button class="button secondary">Show</button>
  </form>
</div>
{% if day_classes %}
{% call ui.table(["Class", "Price>", "Spots left>", ""]) %}
  {% for class_session in day_classes %}
  <tr>
    <td><strong>{{ class_session.starts_at | time(zone) }} {{ class_session.title }}</strong><span class="caption">{{ class_session.trainer.name }}</span></td>
    <td class="numeric" data-label="Price">{{ class_session.price | rupiah }}</td>
    <td class="numeric" data-label="Spots left">{{ class_session.spots_left }}</td>
    <td>
      <div class="actions">
        {% if class_session.id == booking.session_id %}{{ ui.tag("Current class") }}
        {% elif class_session.status == "cancelled" or has_started(class_session) or not class_session.spots_left %}{{ classes.status_tag(class_session) }}
        {% else %}{{ ui.link_button("Choose", build_url("/admin/bookings/" ~ booking.id ~ "/change", to=class_session.id), variant="secondary small") }}
        {% endif %}
      </div>
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("calendar-days", "No classes on this day", "Choose another day or studio.") }}
{% endif %}
{% endblock %}
