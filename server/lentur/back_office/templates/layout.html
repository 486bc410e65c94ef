{# The frame of a signed-in page. A page sets `section`, and fills `title` and `content`. #}
{% extends "document.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% block body %}
<a class="skip-link" href="#content">Skip to content</a>
<header class="top-bar">
  <a href="/admin/">{{ ui.logo() }}</a>
  <button class="menu-button" type="button" popovertarget="sidebar">
    {{ ui.badge(unanswered_thread_count, "unanswered") }} Menu {{ icon("menu", size=22) }}
  </button>
</header>
<nav class="sidebar" id="sidebar" aria-label="Sections" popover>
  <div class="sidebar-header">
    <a href="/admin/">{{ ui.logo() }}</a>
    <button class="menu-button" type="button" popovertarget="sidebar" aria-label="Close menu">
      {{ icon("x", size=22) }}
    </button>
  </div>
  <ul>
    {% for entry in navigation_entries %}
    <li>
      <a class="sidebar-link" href="{{ entry.path }}" {% if entry.section == section %}aria-current="page"{% endif %}>
        {{ icon(entry.icon) }} {{ entry.label }}
        {% if entry.section == "inbox" %}{{ ui.badge(unanswered_thread_count, "unanswered") }}{% endif %}
      </a>
    </li>
    {% endfor %}
  </ul>
  <form class="sidebar-footer" method="post" action="/admin/sign-out">
    {{ forms.csrf_input() }}
    <p><strong>{{ admin.name }}</strong> {{ admin.role | role }}</p>
    <button class="sidebar-link">{{ icon("log-out") }} Sign out</button>
  </form>
</nav>
<main class="content" id="content">
  {{ ui.flash_message() }}
  {% block content %}{% endblock %}
</main>
{% endblock %}
