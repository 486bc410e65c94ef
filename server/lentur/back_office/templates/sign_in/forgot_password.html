{% extends "public_layout.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Forgot your password?{% endblock %}

{% block content %}
<h1>Forgot your password?</h1>
<p class="muted">We will email you a link to choose a new one.</p>
{% call forms.form(form) %}
  {{ forms.field(form.email) }}
  <button class="button">Email me a link</button>
{% endcall %}
<a class="text-link" href="/admin/sign-in">Back to sign in</a>
{% endblock %}
