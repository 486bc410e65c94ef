{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = "studios" %}

{% block title %}Studios{% endblock %}

{% block content %}
{% call ui.page_header("Studios") %}{{ ui.link_button("New studio", "/admin/studios/new", "plus") }}{% endcall %}
{% if studios %}
{% call ui.table(["Studio", "Phone", "Timezone", "Status"]) %}
  {% for studio in studios %}
  <tr {% if not studio.active %}class="inactive"{% endif %}>
    <td>
      <a class="row-link" href="/admin/studios/{{ studio.id }}">Lentur {{ studio.name }}</a>
      <span class="caption">{{ studio.address }}</span>
    </td>
    <td class="nowrap" data-label="Phone">{{ studio.phone | phone }}</td>
    <td data-label="Timezone">{{ studio.zone | zone }}</td>
    <td data-label="Status">{{ ui.tag("Active", "success") if studio.active else ui.tag("Deactivated") }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("map-pin", "No studio yet", "Add your first location. Its classes and services come next.") }}
{% endif %}
{% endblock %}
