{% extends "member_cards/action.html" %}
{% import "macros/forms.html" as forms with context %}
{% set heading = "Cancel this order?" %}
{% block action %}
{% call forms.confirmation("Cancel order", "/admin/member-cards/" ~ card.id) %}
  <p>The unpaid {{ card.name }} card disappears from the client's phone. They can order it again.</p>
{% endcall %}
{% endblock %}
