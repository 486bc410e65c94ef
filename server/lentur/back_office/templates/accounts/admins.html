{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "accounts/parts.html" as parts with context %}
{% set section = "admins" %}

{% block title %}Admins{% endblock %}

{% block content %}
{% call ui.page_header("Admins", subtitle="Everyone who can use this back office.") %}
  {{ ui.link_button("Invite admin", "/admin/admins/new", "plus") }}
{% endcall %}
{% call ui.table(["Admin", "Role", "Status"]) %}
  {% for account in admins %}
  {% call parts.account_row(account, "/admin/admins") %}<td data-label="Role">{{ account.role | role }}</td>{% endcall %}
  {% endfor %}
{% endcall %}
{% endblock %}
