{# Page parts. Import with: {% import "macros/ui.html" as ui with context %} #}

{% macro logo() %}
<span class="logo">
  <svg viewBox="0 0 32 32" width="28" height="28" aria-hidden="true">
    <path d="M4 27a12 12 0 0 1 24 0" fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round"/>
    <circle cx="16" cy="7" r="3.5" fill="#E2703F"/>
  </svg>
  Lentur
</span>
{% endmacro %}

{# `back` is a (label, path) pair. The body of a call holds the page's actions. #}
{% macro page_header(title, eyebrow=none, back=none, subtitle=none) %}
<header class="page-header">
  <div>
    {% if back %}<a class="back-link" href="{{ back[1] }}">{{ icon("chevron-left", size=16) }} {{ back[0] }}</a>{% endif %}
    {% if eyebrow %}<p class="eyebrow">{{ eyebrow }}</p>{% endif %}
    <h1>{{ title }}</h1>
    {% if subtitle %}<p class="muted">{{ subtitle }}</p>{% endif %}
  </div>
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</header>
{% endmacro %}

{# `variant` holds any of: secondary, danger, quiet, small. #}
{% macro link_button(label, href, icon_name=none, variant="") %}
<a class="button {{ variant }}" href="{{ href }}">{{ icon(icon_name) if icon_name else "" }}{{ label }}</a>
{% endmacro %}

{# `tone` is one of: neutral, success, warning, danger, accent. #}
{% macro tag(label, tone="neutral") %}
<span class="tag {{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro badge(count, description) %}
<span class="badge" {% if not count %}hidden{% endif %}>{{ count }}<span class="visually-hidden"> {{ description }}</span></span>
{% endmacro %}

{% macro notice(text=none, tone="neutral") %}
{% set icon_names = {"neutral": "info", "success": "circle-check", "warning": "triangle-alert", "danger": "circle-alert"} %}
<div class="notice {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon(icon_names[tone]) }}
  <div>{{ caller() if caller is defined else text }}</div>
</div>
{% endmacro %}

{% macro flash_message() %}
{% set flash = pop_flash() %}
{% if flash %}{{ notice(flash.text, flash.tone) }}{% endif %}
{% endmacro %}

{# Tiles go in a <dl class="stats">. #}
{% macro stat(label, value, caption=none) %}
<div class="stat">
  <dt class="eyebrow">{{ label }}</dt>
  <dd class="stat-value">{{ value }}</dd>
  {% if caption %}<dd class="caption">{{ caption }}</dd>{% endif %}
</div>
{% endmacro %}

{# Rows go in a <dl class="facts">. #}
{% macro fact(label, value=none) %}
<div><dt>{{ label }}</dt><dd>{{ caller() if caller is defined else value }}</dd></div>
{% endmacro %}

{# A decoration: the numbers must also appear as text. #}
{% macro meter(value, maximum) %}
<span class="meter {{ 'full' if maximum and value >= maximum else '' }}" aria-hidden="true">
  <span style="width: {{ [100 * value // maximum, 100] | min if maximum else 0 }}%"></span>
</span>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
<div class="empty-state">
  <span class="empty-state-icon">{{ icon(icon_name, size=28) }}</span>
  <h2>{{ title }}</h2>
  <p>{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro no_studio_state() %}
{% call empty_state("map-pin", "No studio yet", "An owner adds a studio first. Classes and services belong to it.") %}
  {% if is_owner %}{{ link_button("Add a studio", "/admin/studios/new", "plus") }}{% endif %}
{% endcall %}
{% endmacro %}

{# `links` holds (label, href, is_current) triples. #}
{% macro tabs(label, links) %}
<nav class="tabs" aria-label="{{ label }}">
  {% for link_label, href, is_current in links %}
  <a href="{{ href }}" {% if is_current %}aria-current="true"{% endif %}>{{ link_label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro studio_switcher(selection) %}
{% if selection.studios | length > 1 %}
<nav class="tabs" aria-label="Studio">
  {% for studio in selection.studios %}
  <a href="{{ build_current_url(studio=studio.id, cursor=none) }}" {% if studio.id == selection.current.id %}aria-current="true"{% endif %}>{{ studio.name }}</a>
  {% endfor %}
</nav>
{% endif %}
{% endmacro %}

{# The body of the call holds the rows. On a phone each row is a card, and a cell shows its
   `data-label`. A heading that ends in ">" is right-aligned; an empty one is for actions. #}
{% macro table(headings) %}
<div class="table-frame">
  <table class="table">
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col" {% if heading.endswith(">") %}class="numeric"{% endif %}>
          {% if heading %}{{ heading.removesuffix(">") }}{% else %}<span class="visually-hidden">Actions</span>{% endif %}
        </th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{# `page` is a `lentur.pagination.Page`, and the view takes a `cursor` query parameter. #}
{% macro pagination(page) %}
{% set has_cursor = "cursor" in request.query_params %}
{% if has_cursor or page.next_cursor %}
<nav class="actions" aria-label="Pages">
  {% if has_cursor %}{{ link_button("Newest", build_current_url(cursor=none), "chevrons-left", "secondary") }}{% endif %}
  {% if page.next_cursor %}{{ link_button("Older", build_current_url(cursor=page.next_cursor), "chevron-right", "secondary") }}{% endif %}
</nav>
{% endif %}
{% endmacro %}
