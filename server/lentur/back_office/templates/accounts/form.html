{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "accounts/parts.html" as parts with context %}
{% set section = kind ~ "s" %}
{% set title = account.name if account else "Invite " ~ kind %}
{% set list_path = "/admin/" ~ section %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
{{ ui.page_header(title, back=(section | capitalize, list_path)) }}
{% if kind == "trainer" and not form.studio_ids.choices %}
{{ ui.no_studio_state() }}
{% else %}
<div class="columns form-columns">
  {% call forms.form(form, class="card") %}
    {% if not account %}<p class="muted">They get an email with a link to choose a password.</p>{% endif %}
    {% for field in form %}{{ forms.field(field) }}{% endfor %}
    {{ forms.buttons("Save" if account else "Send invitation", list_path) }}
  {% endcall %}
  {% if account %}
  {% set access_path = "/admin/accounts/" ~ kind ~ "/" ~ account.id %}
  <section class="card">
    <div class="section-header"><h2>Access</h2>{{ parts.status_tag(account) }}</div>
    {% if not account.active %}
    <p class="muted">{{ account.name }} cannot sign in.</p>
    {{ forms.post_button("Enable account", access_path ~ "/enable") }}
    {% else %}
    <p class="muted">{{ "No password has been chosen yet." if account.password_hash is none else "A forgotten password can be reset from the sign-in screen." }}</p>
    <div class="button-list">
      {% if account.password_hash is none %}{{ forms.post_button("Send invitation again", access_path ~ "/invite", "mail", "quiet") }}{% endif %}
      {% if kind == "trainer" %}{{ ui.link_button("Issue a password", list_path ~ "/" ~ account.id ~ "/password", "key-round", "quiet") }}{% endif %}
      {% if account.id != admin.id %}{{ ui.link_button("Disable account", access_path ~ "/disable", "ban", "quiet danger") }}{% endif %}
    </div>
    {% endif %}
  </section>
  {% endif %}
</div>
{% endif %}
{% endblock %}
