{# The frame of a page that needs no sign-in. #}
{% extends "document.html" %}
{% import "macros/ui.html" as ui with context %}

{% block body %}
<main class="public-page">
  {{ ui.logo() }}
  <div class="public-card stack">
    {{ ui.flash_message() }}
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
