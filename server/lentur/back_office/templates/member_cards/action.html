{# The frame of a page that changes one card. It needs `heading`, and the block `action`. #}
{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = "member-cards" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{{ ui.page_header(heading, back=(card.name ~ " of " ~ card.owner_name, "/admin/member-cards/" ~ card.id)) }}
{% block action %}{% endblock %}
{% endblock %}
