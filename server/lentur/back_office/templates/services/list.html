{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = "services" %}
{% set studio = selection.current %}

{% block title %}Services{% endblock %}

{% block content %}
{% call ui.page_header("Services", subtitle="Extras that clients add to a booking.") %}
  {% if studio %}{{ ui.link_button("New service", build_url("/admin/services/new", studio=studio.id), "plus") }}{% endif %}
{% endcall %}
{{ ui.studio_switcher(selection) }}
{% if not studio %}
{{ ui.no_studio_state() }}
{% elif services %}
{% call ui.table(["Service", "Price>", "Status"]) %}
  {% for service in services %}
  <tr {% if not service.active %}class="inactive"{% endif %}>
    <td><a class="row-link" href="/admin/services/{{ service.id }}">{{ service.name }}</a></td>
    <td class="numeric" data-label="Price">{{ service.unit_price | rupiah }}</td>
    <td data-label="Status">{{ ui.tag("Offered", "success") if service.active else ui.tag("Deactivated") }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("package", "No services at Lentur " ~ studio.name, "Add what you rent out or sell with a class, such as a mat or a towel.") }}
{% endif %}
{% endblock %}
