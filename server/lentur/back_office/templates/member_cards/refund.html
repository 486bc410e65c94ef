{% extends "member_cards/action.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set heading = "Refund this card" %}
{% block action %}
{% if bookings %}
{{ ui.notice("This card pays for upcoming bookings, so it cannot be refunded yet. Cancel them, or remove the card from them, first.", "danger" if form.form_errors else "warning") }}
{{ cards.booking_table(bookings) }}
{% else %}
{% call forms.form(form, class="card narrow") %}
  <p>The card cost {{ card.price | rupiah }}. Its {{ card.credits_left | count_of("unspent credit") }} {{ "is" if card.credits_left == 1 else "are" }} worth <strong>{{ unspent_value | rupiah }}</strong>. A refund ends the card, and cannot be undone.</p>
  {{ forms.field(form.shown_balance) }}
  {{ forms.field(form.amount) }}
  {{ cards.payment_fields(form) }}
  {{ forms.field(form.note) }}
  <p class="caption">This records the refund. Pay the money back yourself.</p>
  {{ forms.buttons("Record refund", "/admin/member-cards/" ~ card.id, "danger") }}
{% endcall %}
{% endif %}
{% endblock %}
