{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set section = "member-cards" %}
{% set card_path = "/admin/member-cards/" ~ card.id %}
{% set is_paid = card.status in ("active", "expired") %}
{% block title %}{{ card.name }} of {{ card.owner_name }}{% endblock %}
{% block content %}
{% call ui.page_header(card.owner_name, subtitle=card.name ~ " member card", back=("Member cards", "/admin/member-cards")) %}
  {% if is_owner and is_paid %}
  {% if not is_erased(card) %}
  {{ ui.link_button("Adjust credits", card_path ~ "/credits", "diff", "quiet") }}
  {{ ui.link_button("Change expiry", card_path ~ "/expiry", "calendar", "quiet") }}
  {% endif %}
  {{ ui.link_button("Refund", card_path ~ "/refund", "undo-2", "quiet danger") }}
  {% endif %}
{% endcall %}
<div class="columns">
  <div class="stack">
    {% if card.pay_by %}
    {% call forms.form(form, class="card") %}
      <h2>Take {{ card.price | rupiah }}</h2>
      <p class="muted">The card starts when you record the payment. Unpaid, the order lapses after {{ cards.last_day(card.pay_by) }}.</p>
      {{ cards.payment_fields(form) }}
      <div class="actions form-actions">
        <button class="button">Record payment</button>
        {{ ui.link_button("Cancel order", card_path ~ "/cancel", variant="secondary danger") }}
      </div>
    {% endcall %}
    {% elif card.status == "pending" %}
    {{ ui.notice("The client paid in the app, and the store has not confirmed it yet. The card starts by itself when it does. Take no payment at the desk.", "warning") }}
    {% else %}
    <dl class="stats">
      {{ ui.stat("Credits left", card.credits_left, "of " ~ card.credits ~ " bought") }}
      {% if is_paid %}{{ ui.stat("Valid until", cards.last_day(card.expires_at), "Until midnight, Jakarta time") }}{% endif %}
    </dl>
    {% endif %}
    {% if bookings %}
    <h2>Upcoming bookings</h2>
    {{ cards.booking_table(bookings) }}
    {% endif %}
    {% if ledger.items %}
    <h2>Ledger</h2>
    {% include "member_cards/ledger.html" %}
    {% endif %}
  </div>
  <div class="stack">
    {% include "member_cards/facts.html" %}
  </div>
</div>
{% endblock %}
