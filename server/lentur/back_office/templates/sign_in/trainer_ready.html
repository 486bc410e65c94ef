{% extends "public_layout.html" %}

{% block title %}Your password is set{% endblock %}

{% block content %}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon("circle-check", size=28) }}</span>
  <h1>Your password is set</h1>
  <p>Open the Lentur app and sign in as a trainer with <strong>{{ account.email }}</strong>.</p>
  <p lang="id">Kata sandi Anda sudah disimpan. Buka aplikasi Lentur, lalu masuk sebagai pelatih.</p>
</div>
{% endblock %}
