{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/classes.html" as classes with context %}
{% set section = kind ~ "s" %}
{% set account_path = "/admin/" ~ section ~ "/" ~ account.id %}

{% block title %}Disable {{ account.name }}{% endblock %}

{% block content %}
{{ ui.page_header("Disable " ~ account.name ~ "?", back=(account.name, account_path)) }}
{% if upcoming.count %}
{% call ui.notice(tone="warning") %}
  {{ account.name }} teaches {{ upcoming.count | count_of("upcoming class", "upcoming classes") }}.
  Give them to another trainer or cancel them first.
  To end the trainer’s sign-ins right now, <a href="{{ account_path }}/password">issue a new password</a>.
{% endcall %}
{{ classes.upcoming_table(upcoming) }}
{% else %}
{% call forms.confirmation("Disable account", account_path) %}
  <p>{{ account.name }} is signed out at once and cannot sign in. Past records keep the name, and you can enable the account again.</p>
{% endcall %}
{% endif %}
{% endblock %}
