{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% set section = "trainers" %}
{% set account_path = "/admin/trainers/" ~ account.id %}

{% block title %}Issue a password{% endblock %}

{% block content %}
{{ ui.page_header("Issue a password", back=(account.name, account_path)) }}
{% call forms.form(form, class="card narrow") %}
  <p class="muted">{{ account.name }} signs in to the app with {{ account.email }} and this password. Current sign-ins end at once.</p>
  {% for field in form %}{{ forms.field(field) }}{% endfor %}
  {{ forms.buttons("Set password", account_path) }}
{% endcall %}
{% endblock %}
