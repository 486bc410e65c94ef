{# Forms. Import with: {% import "macros/forms.html" as forms with context %} #}
{% import "macros/ui.html" as ui with context %}

{% macro csrf_input() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# The server validates, so that every error appears beside its field. #}
{% macro form(bound_form=none, action=none, class="") %}
<form class="form {{ class }}" method="post" novalidate {{ dict(kwargs, action=action) | xmlattr }}>
  {{ csrf_input() }}
  {% for error in (bound_form.form_errors if bound_form else []) %}{{ ui.notice(error, "danger") }}{% endfor %}
  {{ caller() }}
</form>
{% endmacro %}

{% macro field_notes(field) %}
<div class="field-notes" id="{{ field.id }}-notes">
  {%- if field.errors -%}
  <p class="field-error">{{ icon("circle-alert", size=16) }} {{ field.errors[0] }}</p>
  {%- elif field.description -%}
  <p class="caption">{{ field.description }}</p>
  {%- endif -%}
</div>
{% endmacro %}

{# Any field, with its label, hint and error. Keyword arguments become attributes of the input. #}
{% macro field(field, is_optional_shown=true) %}
{% set attributes = dict(kwargs, **{"aria-describedby": field.id ~ "-notes", "aria-invalid": "true" if field.errors else false}) %}
{% if field.flags.hidden %}
{{ field() }}
{% elif field.type in ("RadioField", "CheckboxListField") %}
<fieldset class="field" aria-describedby="{{ field.id }}-notes">
  <legend>{{ field.label.text }}</legend>
  <div class="options">
    {% for option in field %}
    <label class="option">{{ option(required=false) }} {{ option.label.text }}</label>
    {% endfor %}
  </div>
  {{ field_notes(field) }}
</fieldset>
{% elif field.type == "BooleanField" %}
<div class="field">
  <label class="checkbox">{{ field(**attributes) }} {{ field.label.text }}</label>
  {{ field_notes(field) }}
</div>
{% else %}
<div class="field">
  <div class="field-label">{{ field.label }}{% if field.flags.optional and is_optional_shown %} <span class="caption">Optional</span>{% endif %}</div>
  {{ field(**attributes) }}
  {{ field_notes(field) }}
</div>
{% endif %}
{% endmacro %}

{% macro buttons(submit_label, cancel_href=none, variant="", cancel_label="Cancel") %}
<div class="actions form-actions">
  <button class="button {{ variant }}">{{ submit_label }}</button>
  {% if cancel_href %}{{ ui.link_button(cancel_label, cancel_href, variant="secondary") }}{% endif %}
</div>
{% endmacro %}

{# A button that posts to `action`. Keyword arguments become hidden fields. #}
{% macro post_button(label, action, icon_name=none, variant="secondary") %}
<form method="post" action="{{ action }}">
  {{ csrf_input() }}
  {% for name, value in kwargs.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
  <button class="button {{ variant }}">{{ icon(icon_name) if icon_name else "" }}{{ label }}</button>
</form>
{% endmacro %}

{# The body of a confirmation page, which posts to its own address. The call states the effects. #}
{% macro confirmation(submit_label, cancel_href, bound_form=none, variant="danger") %}
{% set effects = caller() %}
{% call form(bound_form, class="card narrow") %}
  {{ effects }}
  {{ buttons(submit_label, cancel_href, variant, "Go back") }}
{% endcall %}
{% endmacro %}

{# Submits `q` to the current page. #}
{% macro search(label, query, placeholder) %}
<form class="search" role="search">
  {{ icon("search") }}
  <input type="search" name="q" value="{{ query }}" maxlength="100" aria-label="{{ label }}" placeholder="{{ placeholder }}">
  <button class="button">Search</button>
</form>
{% endmacro %}
