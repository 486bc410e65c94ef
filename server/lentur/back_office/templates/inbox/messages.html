{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% macro transcript(message) %}
{% set action = build_url(chat_path ~ "/messages/" ~ message.id ~ "/transcript", before=request.query_params.get("before")) %}
<div class="transcript" id="transcript-{{ message.id }}" data-live>
  {% if message.transcript_state == "ready" %}
  <p class="multiline">{{ message.transcript }}</p>
  {% elif message.transcript_state == "pending" %}
  <p class="muted"><em>Transcribing…</em></p>
  {% else %}
  {{ ui.notice(transcript_failure_texts[message.transcript_failure] ~ " Please type the transcript.", "warning") }}
  {% endif %}
  <details>
    <summary>{{ icon("pencil", size=14) }} {{ "Correct transcript" if message.transcript else "Type transcript" }}</summary>
    <form class="form" method="post" action="{{ action }}">
      {{ forms.csrf_input() }}
      <textarea name="transcript" aria-label="Transcript" required maxlength="{{ limits.MAX_TRANSCRIPT_LENGTH }}">{{ message.transcript or "" }}</textarea>
      <button class="button small">Save transcript</button>
    </form>
  </details>
</div>
{% endmacro %}

{% if messages.next_cursor %}
<a class="button quiet small" id="earlier" href="{{ build_url(chat_path, before=messages.next_cursor) }}">Earlier messages</a>
{% endif %}
<ol class="messages" id="messages">
  {% for message in messages.items | reverse %}
  <li class="message from-{{ message.sender }} {{ message.kind }}" id="message-{{ message.id }}" data-sent-at="{{ message.sent_at.timestamp() }}">
    {% if message.kind == "text" %}
    <p class="multiline">{{ message.text }}</p>
    {% elif message.kind == "video" %}
    <video controls playsinline preload="none" aria-label="Video" width="{{ message.width }}" height="{{ message.height }}"
           poster="{{ build_poster_path(message) }}" src="{{ build_media_path(message) }}"></video>
    {% else %}
    <audio controls preload="metadata" aria-label="Voice message" src="{{ build_media_path(message) }}"></audio>
    {{ transcript(message) }}
    {% endif %}
    <p class="message-time">
      {% if message.author %}{{ message.author.name }} ·{% endif %}
      {{ message.sent_at | day(thread.studio.zone) }}, {{ message.sent_at | time(thread.studio.zone) }}
    </p>
  </li>
  {% endfor %}
</ol>
<div class="uploads" id="uploads" data-live>
  {% for upload in uploads %}
  {% call ui.notice(tone="danger" if upload.failure else "neutral") %}
  <p>
    {% if upload.failure %}
    <strong>{{ upload.file_name }} was not sent.</strong> {{ upload_failure_texts[upload.failure] }}
    {% else %}
    <strong>Converting {{ upload.file_name }}…</strong> It is sent as soon as it is ready.
    {% endif %}
  </p>
  {{ forms.post_button("Dismiss" if upload.failure else "Don't send", chat_path ~ "/uploads/" ~ upload.id ~ "/discard", variant="quiet small") }}
  {% endcall %}
  {% endfor %}
  {% if not messages.items and not uploads %}<p class="muted">No messages yet. The client gets yours as a push.</p>{% endif %}
</div>
