{% extends "inbox/frame.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "inbox/parts.html" as parts with context %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="/admin/static/css/inbox-chat.css">
<script type="module" src="/admin/static/js/inbox-chat.js"></script>
{% endblock %}

{% block panes %}
{% set chat_path = "/admin/inbox/" ~ thread.id %}
<section class="chat" aria-label="Chat">
  <header class="chat-header" id="chat-header" data-live>
    <a class="chat-back" href="/admin/inbox" aria-label="All chats">{{ icon("chevron-left", size=22) }}</a>
    <div>
      <h2>{{ parts.client_name(contact, device.id) }}</h2>
      <p class="caption">Lentur {{ thread.studio.name }} · {{ thread.studio.zone | zone }}</p>
    </div>
    {% if thread.unanswered_since %}
    {{ forms.post_button("No reply needed", chat_path ~ "/answered", "check", "quiet small") }}
    {% endif %}
  </header>
  <div class="chat-history" id="history" role="log" aria-label="Messages" tabindex="0">
    <div class="chat-rows">{% include "inbox/messages.html" %}</div>
  </div>
  {% include "inbox/composer.html" %}
</section>
{% include "inbox/client.html" %}
{% endblock %}
