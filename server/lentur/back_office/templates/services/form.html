{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set section = "services" %}
{% set title = service.name or "New service" %}
{% set list_path = build_url("/admin/services", studio=studio.id) %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{% call ui.page_header(title, eyebrow="Lentur " ~ studio.name, back=("Services", list_path)) %}
  {% if service.active %}
  {{ forms.post_button("Deactivate", "/admin/services/" ~ service.id ~ "/deactivate", variant="quiet danger") }}
  {% elif service.id %}
  {{ forms.post_button("Activate", "/admin/services/" ~ service.id ~ "/activate") }}
  {% endif %}
{% endcall %}
{% call forms.form(form, class="card narrow") %}
  {% for field in form %}{{ forms.field(field) }}{% endfor %}
  {{ forms.buttons("Save" if service.id else "Add service", list_path) }}
{% endcall %}
{% endblock %}
