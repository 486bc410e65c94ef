{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% set section = "today" %}

{% block title %}Today{% endblock %}
{% block head %}<link rel="stylesheet" href="/admin/static/css/today.css">{% endblock %}

{% block content %}
{{ ui.page_header("Today", eyebrow=today.strftime("%A") ~ " " ~ today | date) }}
{% if is_owner and not (setup.has_studio and setup.has_class) %}
{% include "today/setup.html" %}
{% elif not studio_days %}
{{ ui.no_studio_state() }}
{% endif %}
{% include "today/attention.html" %}
{% for studio_day in studio_days %}{% include "today/studio_day.html" %}{% endfor %}
{% endblock %}
