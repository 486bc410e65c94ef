{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set section = "member-cards" %}
{% block title %}Member cards{% endblock %}
{% block content %}
{% call ui.page_header("Member cards") %}
  {{ ui.link_button("Sell a card", "/admin/member-cards/new", "plus") }}
{% endcall %}
{{ forms.search("Search member cards", query, "Name, phone or email") }}
{% set links = [] %}
{% for label, value in [("All", none), ("Pending", "pending"), ("Active", "active"), ("Expired", "expired"), ("Refunded", "refunded")] %}
  {% set _ = links.append((label, build_current_url(status=value, cursor=none), status == value)) %}
{% endfor %}
{{ ui.tabs("Status", links) }}
{% if card_page.items %}
{% call ui.table(["Owner", "Card", "Status", "Valid until", "Credits>"]) %}
  {% for card in card_page.items %}
  <tr>
    <td>
      <a class="row-link" href="/admin/member-cards/{{ card.id }}">{{ card.owner_name }}</a>
      {% if card.owner_email %}<span class="caption">{{ card.owner_email }}</span>{% endif %}
    </td>
    <td data-label="Card">{{ card.name }}</td>
    <td data-label="Status">{{ cards.status_tag(card) }}</td>
    <td data-label="Valid until">{{ cards.last_day(card.expires_at) if card.status in ("active", "expired") else "–" }}</td>
    <td class="numeric" data-label="Credits">{{ card.credits_left }} of {{ card.credits }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pagination(card_page) }}
{% elif query or status %}
{{ ui.empty_state("search", "No matching cards", "Try a part of the name or phone number, or look under All.") }}
{% else %}
{{ ui.empty_state("credit-card", "No member cards yet", "Cards that clients order in the app, and cards that you sell at the desk, appear here.") }}
{% endif %}
{% endblock %}
