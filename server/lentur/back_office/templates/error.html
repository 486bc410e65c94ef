{% extends "layout.html" if admin else "public_layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = none %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon("circle-alert", size=28) }}</span>
  <h1>{{ heading }}</h1>
  <p>{{ explanation }}</p>
  {{ ui.link_button("Go to Today", "/admin/") }}
</div>
{% endblock %}
