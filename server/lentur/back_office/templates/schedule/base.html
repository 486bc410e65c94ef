{% extends "layout.html" %}
{% set section = "schedule" %}
{% block head %}<link rel="stylesheet" href="/admin/static/css/schedule.css">{% endblock %}
