{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}

{% block title %}Cancel booking{% endblock %}

{% block content %}
{{ parts.action_header("Cancel this booking?", booking) }}
{% call forms.confirmation("Cancel booking", "/admin/bookings/" ~ booking.id) %}
  <ul class="effects">
    <li>It frees {{ booking.party_size | count_of("spot") }}, and the ticket stops working.</li>
    {% if booking.credits_used %}<li>The member card gets {{ booking.credits_used | count_of("credit") }} back.</li>{% endif %}
    {% if booking.paid_amount %}<li>{{ booking.paid_amount | rupiah }} was paid, and will be owed as a refund.</li>{% endif %}
    <li>{{ "The client and the trainer are told." if booking.device_id or booking.email else "The trainer is told. The client has no app or email, so tell them yourself." }}</li>
  </ul>
{% endcall %}
{% endblock %}
