{# The thread list beside a page's own panes. inbox.js replaces each changed [data-live] element. #}
{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "inbox/parts.html" as parts with context %}
{% set section = "inbox" %}

{% block title %}Inbox{% endblock %}
{% block head %}
<link rel="stylesheet" href="/admin/static/css/inbox.css">
<script type="module" src="/admin/static/js/inbox.js"></script>
{% endblock %}

{% macro thread_link(summary) %}
{% set message, zone = summary.last_message, summary.thread.studio.zone %}
<li>
  <a class="thread" href="{{ build_url('/admin/inbox/' ~ summary.thread.id, cursor=request.query_params.get('cursor')) }}"
     {% if thread is defined and summary.thread.id == thread.id %}aria-current="true"{% endif %}>
    <strong>{{ parts.client_name(summary.contact, summary.thread.device_id) }}</strong>
    <span class="thread-preview">
      {% if message.sender == "studio" %}You:{% endif %}
      {{ {"video": "Video", "voice": "Voice message"}.get(message.kind) or message.text | truncate(120) }}
    </span>
    <span class="caption">{{ summary.thread.studio.name }} · {{ message.sent_at | day(zone) }}, {{ message.sent_at | time(zone) }}</span>
  </a>
</li>
{% endmacro %}

{% block content %}
<div class="inbox {{ 'has-chat' if thread is defined else '' }}">
  <h1>Inbox</h1>
  <nav class="threads" aria-label="Chats">
    <div id="thread-list" data-live>
      {% if unanswered %}
      <h2 class="eyebrow">Waiting for a reply {{ ui.badge(unanswered_thread_count, "unanswered") }}</h2>
      <ul class="unanswered">{% for summary in unanswered %}{{ thread_link(summary) }}{% endfor %}</ul>
      {% endif %}
      {% if answered.items %}
      <h2 class="eyebrow">Answered</h2>
      <ul>{% for summary in answered.items %}{{ thread_link(summary) }}{% endfor %}</ul>
      {% elif not unanswered %}
      <p class="muted">No chats yet. Messages from the app appear here as they arrive.</p>
      {% endif %}
      {{ ui.pagination(answered) }}
    </div>
  </nav>
  {% block panes %}{% endblock %}
</div>
{% endblock %}
