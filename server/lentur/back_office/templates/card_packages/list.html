{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set section = "card-packages" %}
{% block title %}Card packages{% endblock %}
{% block content %}
{% call ui.page_header("Card packages", subtitle="What clients can buy in the app and at the desk.") %}
  {{ ui.link_button("New package", "/admin/card-packages/new", "plus") }}
{% endcall %}
{% if packages %}
{% call ui.table(["Package", "Classes", "Includes", "Credits>", "Valid for>", "Price>"]) %}
  {% for product, services in packages %}
  <tr {% if not product.active %}class="inactive"{% endif %}>
    <td>
      <a class="row-link" href="/admin/card-packages/{{ product.id }}/edit">{{ product.name }}</a>
      {% if not product.active %}<span class="caption">Not on sale</span>{% endif %}
    </td>
    <td data-label="Classes">{{ product.covered_class_types | map("class_type") | join(", ") }}</td>
    <td data-label="Includes">{{ cards.included_services(services) }}</td>
    <td class="numeric" data-label="Credits">{{ product.credits }}</td>
    <td class="numeric" data-label="Valid for">{{ product.valid_days | count_of("day") }}</td>
    <td class="numeric" data-label="Price">{{ product.price | rupiah }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{% call ui.empty_state("tags", "No card packages yet", "A package is a number of class credits for one price, such as ten classes in 60 days.") %}
  {{ ui.link_button("Add a package", "/admin/card-packages/new", "plus") }}
{% endcall %}
{% endif %}
{% endblock %}
