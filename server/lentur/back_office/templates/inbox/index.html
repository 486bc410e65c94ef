{% extends "inbox/frame.html" %}
{% import "macros/ui.html" as ui with context %}

{% block panes %}
<div class="no-chat" id="no-chat" data-live>
  {% if unanswered %}
  {{ ui.empty_state("message-circle", "Choose a chat", "The client who has waited longest is at the top. Reply with a text, a voice note or a video.") }}
  {% else %}
  {{ ui.empty_state("check-check", "Nobody is waiting", "New messages appear here as they arrive, without a reload.") }}
  {% endif %}
</div>
{% endblock %}
