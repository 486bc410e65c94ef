{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "schedule" %}
{% set zone = class_session.studio.zone %}
{% set class_path = "/admin/classes/" ~ class_session.id %}
{% set is_open = class_session.status == "scheduled" and not has_ended(class_session) %}

{% block title %}{{ class_session.title }}{% endblock %}

{% block content %}
{% call ui.page_header(
  class_session.title,
  eyebrow="Lentur " ~ class_session.studio.name ~ " · " ~ class_session.type | class_type,
  back=("Schedule", build_url("/admin/schedule", studio=class_session.studio_id, week=class_session.local_date)),
  subtitle=class_session.starts_at | datetime(zone) ~ " · " ~ class_session.duration_min ~ " min · " ~ class_session.trainer.name ~ " · " ~ class_session.price | rupiah,
) %}
  {% if not has_ended(class_session) and (is_open or class_session.is_suspended) %}
  {% set schedule_path = "/admin/schedule/classes/" ~ class_session.id %}
  {{ ui.link_button("Cancel class", schedule_path ~ "/cancel", variant="quiet danger") }}
  {% if class_session.cancellation_reason != "closure" %}
  {{ ui.link_button("Substitute", schedule_path ~ "/substitute", variant="quiet") }}
  {% if is_owner and not has_started(class_session) %}{{ ui.link_button("Edit class", schedule_path ~ "/edit", variant="quiet") }}{% endif %}
  {% endif %}
  {% endif %}
  {% if is_open and class_session.spots_left %}{{ ui.link_button("Book a client", class_path ~ "/book", "plus") }}{% endif %}
{% endcall %}

{% if class_session.cancellation_reason == "closure" %}
{{ ui.notice("This class is cancelled, because the studio is closed that day.", "warning") }}
{% elif class_session.cancellation_reason == "trainer_unavailable" %}
{{ ui.notice("This class cannot be booked until it has a trainer who is free.", "warning") }}
{% elif class_session.status == "cancelled" %}
{{ ui.notice("This class is cancelled.", "warning") }}
{% endif %}

<dl class="stats">
  {{ ui.stat("Booked", attendance.booked_count ~ "/" ~ class_session.capacity, class_session.held_count ~ " held for the waitlist" if class_session.held_count else none) }}
  {{ ui.stat("Checked in", attendance.checked_in_count) }}
  {{ ui.stat("No-shows", attendance.no_show_count) if has_ended(class_session) else ui.stat("Spots left", class_session.spots_left if is_open else 0) }}
  {{ ui.stat("To collect", attendance.amount_to_collect | rupiah) }}
</dl>

{% if bookings %}
{% call ui.table(["Client", "People>", "Status", "Due>", ""]) %}
  {% for booking in bookings %}
  <tr {% if booking.status == "cancelled" %}class="inactive"{% endif %}>
    <td>
      <a class="row-link" href="/admin/bookings/{{ booking.id }}">{{ booking.name }}</a>
      <span class="caption">
        {{ booking.phone | phone if booking.phone else "" }}
        {% for line in booking.services %} · {{ line.qty }} × {{ line.name }}{% endfor %}
      </span>
    </td>
    <td class="numeric" data-label="People">{{ booking.party_size }}</td>
    <td data-label="Status">{{ parts.status_tag(booking) }}</td>
    <td class="numeric" data-label="Due">{{ parts.amount_due(booking) }}</td>
    <td>
      <div class="actions">
        {% if booking.amount_due > 0 %}
        {{ ui.link_button("Take payment", "/admin/bookings/" ~ booking.id ~ "/payment?origin=class", variant="quiet small") }}
        {% endif %}
        {# After the class an undo cannot be reversed, so only the booking page offers it. #}
        {% if not has_ended(class_session) %}{{ parts.check_in_button(booking, "class", "small") }}{% endif %}
      </div>
    </td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("ticket", "No bookings", "Clients book in the app, or you can book for a caller or a walk-in." if is_open else "Nobody booked this class.") }}
{% endif %}

{% if waitlist %}
<h2>Waitlist</h2>
{% call ui.table(["Client", "People>", "Status", ""]) %}
  {% for entry in waitlist %}
  <tr>
    <td><strong>{{ loop.index }}. {{ entry.name }}</strong><span class="caption">{{ entry.phone | phone }}</span></td>
    <td class="numeric" data-label="People">{{ entry.party_size }}</td>
    <td data-label="Status">
      {{ ui.tag("Offered until " ~ entry.offer_expires_at | zoned_time(zone), "accent") if entry.status == "offered" else ui.tag("Waiting") }}
    </td>
    <td><div class="actions">{{ forms.post_button("Remove", class_path ~ "/waitlist/" ~ entry.id ~ "/remove", variant="quiet danger small") }}</div></td>
  </tr>
  {% endfor %}
{% endcall %}
{% endif %}
{% endblock %}
