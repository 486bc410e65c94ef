{% extends "member_cards/action.html" %}
{% import "macros/forms.html" as forms with context %}
{% set heading = "Adjust credits" %}
{% block action %}
{% call forms.form(form, class="card narrow") %}
  <p>The card has <strong>{{ card.credits_left | count_of("credit") }}</strong> left.</p>
  {{ forms.field(form.shown_balance) }}
  {{ forms.field(form.credit_change) }}
  {{ forms.field(form.note) }}
  {{ forms.buttons("Adjust credits", "/admin/member-cards/" ~ card.id) }}
{% endcall %}
{% endblock %}
