{% extends "member_cards/action.html" %}
{% import "macros/forms.html" as forms with context %}
{% set heading = "Change expiry" %}
{% block action %}
{% call forms.form(form, class="card narrow") %}
  <p>An expired card becomes active again, with its unspent credits. Existing bookings stay as they are.</p>
  {{ forms.field(form.last_valid_day) }}
  {{ forms.field(form.note) }}
  {{ forms.buttons("Change expiry", "/admin/member-cards/" ~ card.id) }}
{% endcall %}
{% endblock %}
