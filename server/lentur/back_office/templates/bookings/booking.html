{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}
{% set class_session = booking.class_session %}
{% set zone = class_session.studio.zone %}
{% set path = "/admin/bookings/" ~ booking.id %}

{% block title %}{{ booking.name }}{% endblock %}

{% block content %}
{% call ui.page_header(booking.name, eyebrow="Booking", back=(class_session.title, "/admin/classes/" ~ class_session.id)) %}
  {% if booking.status == "confirmed" %}
  {{ ui.link_button("Cancel booking", path ~ "/cancel", variant="quiet danger") }}
  {% if not has_started(class_session) %}
  {{ ui.link_button("Move", path ~ "/move", variant="quiet") }}
  {{ ui.link_button("Change", path ~ "/change", variant="quiet") }}
  {% endif %}
  {% endif %}
  {{ parts.check_in_button(booking, "booking") }}
{% endcall %}

<div class="columns equal">
  <div class="stack">
    <section class="card">
      <div class="section-header"><h2>{{ class_session.title }}</h2>{{ parts.status_tag(booking) }}</div>
      <dl class="facts">
        {{ ui.fact("When", class_session.starts_at | datetime(zone)) }}
        {{ ui.fact("Where", "Lentur " ~ class_session.studio.name) }}
        {{ ui.fact("Trainer", class_session.trainer.name) }}
        {{ ui.fact("People", booking.party_size) }}
        {% if booking.guest_names %}{{ ui.fact("Children" if class_session.type == "kids" else "Guests", booking.guest_names | join(", ")) }}{% endif %}
        {% if booking.checked_in_at %}{{ ui.fact("Checked in", booking.checked_in_at | zoned_time(zone)) }}{% endif %}
        {% if booking.cancelled_by %}{{ ui.fact("Cancelled by", "The " ~ booking.cancelled_by) }}{% endif %}
        {{ ui.fact("Booked", booking.created_at | datetime(zone)) }}
        {{ ui.fact("Ticket code", booking.code) }}
      </dl>
    </section>
    {% if booking.phone %}
    <section class="card">
      <div class="section-header">
        <h2>Client</h2>
        {% if booking.device_id %}
        {{ forms.post_button("Message client", "/admin/inbox/open", "message-circle", "quiet small", device_id=booking.device_id, studio_id=class_session.studio_id) }}
        {% endif %}
      </div>
      <dl class="facts">
        {% call ui.fact("Phone") %}<a href="tel:{{ booking.phone }}">{{ booking.phone | phone }}</a>{% endcall %}
        {{ ui.fact("Email", booking.email or "Not given") }}
        {% call ui.fact("History") %}<a href="{{ build_url('/admin/bookings', q=booking.phone) }}">All bookings with this phone</a>{% endcall %}
      </dl>
    </section>
    {% endif %}
  </div>
  {% include "bookings/bill.html" %}
</div>
{% endblock %}
