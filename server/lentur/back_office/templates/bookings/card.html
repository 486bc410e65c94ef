{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}

{% block title %}Apply a member card{% endblock %}

{% block content %}
{{ parts.action_header("Apply a member card", booking) }}
{{ forms.search("Find another person’s card", query, "Owner’s phone or email") }}
{% if cards %}
{% call ui.table(["Card", "Owner", "Credits left>", ""]) %}
  {% for card in cards %}
  <tr>
    <td><a href="/admin/member-cards/{{ card.id }}"><strong>{{ card.name }}</strong></a></td>
    <td data-label="Owner">{{ card.owner_name }}</td>
    <td class="numeric" data-label="Credits left">{{ card.credits_left }}</td>
    <td><div class="actions">{{ forms.post_button("Apply", "/admin/bookings/" ~ booking.id ~ "/card/" ~ card.id ~ "/apply", variant="small") }}</div></td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("credit-card", "No card can pay for this booking", "A card needs a credit left, must be valid at the class’s start, and must cover the class or one of its extras. Search by a whole phone number or email.") }}
{% endif %}
{% endblock %}
