{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% block title %}Schedule{% endblock %}

{% block content %}
{{ ui.page_header("Schedule") }}
{{ ui.no_studio_state() }}
{% endblock %}
