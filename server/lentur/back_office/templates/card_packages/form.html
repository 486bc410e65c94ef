{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set section = "card-packages" %}
{% set heading = product.name if product else "New package" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{{ ui.page_header(heading, back=("Card packages", "/admin/card-packages")) }}
{% call forms.form(form, class="card narrow") %}
  {{ forms.field(form.name) }}
  <div class="field-row">
    {{ forms.field(form.credits) }}
    {{ forms.field(form.valid_days) }}
    {{ forms.field(form.price) }}
  </div>
  {{ forms.field(form.covered_class_types) }}
  {% if form.included_service_ids.choices %}{{ forms.field(form.included_service_ids) }}{% endif %}
  {{ forms.field(form.active) }}
  {{ forms.buttons("Save package", "/admin/card-packages") }}
{% endcall %}
{% endblock %}
