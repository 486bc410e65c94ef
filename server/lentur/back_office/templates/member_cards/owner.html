{% extends "member_cards/action.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set heading = "Correct the owner's details" %}
{% block action %}
{% call forms.form(form, class="card narrow") %}
  {{ cards.owner_fields(form) }}
  {% if card.device_id %}{{ forms.field(form.remove_from_device) }}{% endif %}
  {{ forms.buttons("Save details", "/admin/member-cards/" ~ card.id) }}
{% endcall %}
{% endblock %}
