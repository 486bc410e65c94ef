{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set section = "member-cards" %}
{% block title %}Sell a card{% endblock %}
{% block content %}
{{ ui.page_header("Sell a card", back=("Member cards", "/admin/member-cards")) }}
{% if not selection.current %}
{{ ui.no_studio_state() }}
{% elif not products %}
{% call ui.empty_state("tags", "No package is on sale", "An owner adds a card package first.") %}
  {% if is_owner %}{{ ui.link_button("Add a package", "/admin/card-packages/new", "plus") }}{% endif %}
{% endcall %}
{% else %}
{% call forms.form(form, class="card narrow") %}
  {{ forms.field(form.idempotency_key) }}
  {{ forms.field(form.product_id) }}
  {{ cards.owner_fields(form) }}
  {{ cards.payment_fields(form) }}
  <p class="caption">Did the client order the card in the app? <a href="/admin/member-cards?status=pending">Record its payment</a> instead.</p>
  {{ forms.buttons("Record sale", "/admin/member-cards") }}
{% endcall %}
{% endif %}
{% endblock %}
