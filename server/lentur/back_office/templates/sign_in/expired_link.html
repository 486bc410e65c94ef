{% extends "public_layout.html" %}
{% import "macros/ui.html" as ui with context %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon("link-2-off", size=28) }}</span>
  <h1>This link no longer works</h1>
  <p>It was already used, or it has expired. Trainers get a new one from the app’s sign-in screen.</p>
  {{ ui.link_button("Get a new admin link", "/admin/forgot-password") }}
</div>
{% endblock %}
