{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/classes.html" as classes with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}
{% set is_move = target.id != booking.session_id %}
{% set title = "Move booking" if is_move else "Change booking" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ parts.action_header(title, booking) }}
{% call forms.form(form, class="card narrow") %}
  {% if is_move %}
  {% call ui.notice() %}
    To <strong>{{ target.title }}</strong>, {{ classes.describe(target) }}, at {{ target.price | rupiah }} a person.
  {% endcall %}
  {% endif %}
  {{ parts.order_fields(form) }}
  <p class="caption">The ticket stays valid. The total and any card credits follow the change.</p>
  {{ forms.buttons("Move booking" if is_move else "Save changes", "/admin/bookings/" ~ booking.id) }}
{% endcall %}
{% endblock %}
