{% extends "public_layout.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Choose a password{% endblock %}

{% block content %}
<h1>Choose a password</h1>
<p class="muted">Hi {{ account.name }}. You will sign in as <strong>{{ account.email }}</strong>.</p>
{% call forms.form(form) %}
  {# Password managers save the new password under this name. #}
  <input type="email" autocomplete="username" value="{{ account.email }}" hidden>
  {{ forms.field(form.password) }}
  {{ forms.field(form.confirmation) }}
  <button class="button">Set password</button>
{% endcall %}
{% endblock %}
