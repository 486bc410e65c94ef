{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "accounts/parts.html" as parts with context %}
{% set section = "trainers" %}

{% block title %}Trainers{% endblock %}

{% block content %}
{% call ui.page_header("Trainers", subtitle="Trainers sign in to the app to see their roster and scan tickets.") %}
  {{ ui.link_button("Invite trainer", "/admin/trainers/new", "plus") }}
{% endcall %}
{% if trainers %}
{% call ui.table(["Trainer", "Teaches at", "Status"]) %}
  {% for account in trainers %}
  {% call parts.account_row(account, "/admin/trainers") %}
    <td data-label="Teaches at">{{ account.studios | map(attribute="name") | sort | join(", ") }}</td>
  {% endcall %}
  {% endfor %}
{% endcall %}
{% else %}
{{ ui.empty_state("users", "No trainers yet", "Invite a trainer by email. You can give them classes before they accept.") }}
{% endif %}
{% endblock %}
