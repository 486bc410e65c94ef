{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}
{% set title = "Record a refund" if is_refund else "Take a payment" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ parts.action_header(title, booking, origin_path) }}
{% call forms.form(form, class="card narrow") %}
  <dl class="facts">
    {{ ui.fact("Paid so far", booking.paid_amount | rupiah) }}
    {{ parts.balance(booking) }}
  </dl>
  {% if is_refund and booking.amount_due >= 0 %}
  {{ ui.notice("This booking is not cancelled, so the refunded amount becomes due again.") }}
  {% endif %}
  {% for field in form %}{{ forms.field(field) }}{% endfor %}
  {{ forms.buttons("Record refund" if is_refund else "Record payment", origin_path) }}
{% endcall %}
{% if payments %}
<section class="card narrow">
  <h2>Payments so far</h2>
  {{ parts.payment_history(payments, booking.class_session.studio.zone) }}
</section>
{% endif %}
{% endblock %}
