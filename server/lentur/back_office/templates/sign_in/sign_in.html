{% extends "public_layout.html" %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Sign in{% endblock %}

{% block content %}
<div>
  <p class="eyebrow">Back office</p>
  <h1>Sign in</h1>
</div>
{% call forms.form(form) %}
  {{ forms.field(form.email) }}
  {{ forms.field(form.password) }}
  <button class="button">Sign in</button>
{% endcall %}
<a class="text-link" href="/admin/forgot-password">Forgot your password?</a>
{% endblock %}
