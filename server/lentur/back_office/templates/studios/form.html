{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set section = "studios" %}
{% set title = "Lentur " ~ studio.name if studio else "New studio" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{% call ui.page_header(title, back=("Studios", "/admin/studios")) %}
  {% if studio and studio.active %}
  {{ ui.link_button("Deactivate", "/admin/studios/" ~ studio.id ~ "/deactivate", variant="quiet danger") }}
  {% elif studio %}
  {{ forms.post_button("Activate", "/admin/studios/" ~ studio.id ~ "/activate") }}
  {% endif %}
{% endcall %}
{% call forms.form(form, class="card narrow") %}
  {% for field in form %}{{ forms.field(field) }}{% endfor %}
  {{ forms.buttons("Save" if studio else "Add studio", "/admin/studios") }}
{% endcall %}
{% endblock %}
