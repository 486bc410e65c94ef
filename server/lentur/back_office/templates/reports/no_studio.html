{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = "reports" %}
{% block title %}Reports{% endblock %}

{% block content %}
{{ ui.page_header("Reports") }}
{{ ui.no_studio_state() }}
{% endblock %}
