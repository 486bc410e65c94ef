{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Schedule{% endblock %}

{% macro class_card(class_session) %}
{% set needs_trainer = class_session.is_suspended %}
{% set is_cancelled = class_session.status == "cancelled" and not needs_trainer %}
<a class="class-card {{ 'needs-trainer' if needs_trainer else 'cancelled' if is_cancelled else '' }}" href="/admin/classes/{{ class_session.id }}">
  <span class="class-card-time">
    {{ class_session.starts_at | time(studio.zone) }}
    {% if class_session.rule_id %}{{ icon("repeat", size=13) }}<span class="visually-hidden">weekly</span>{% endif %}
  </span>
  <span class="class-card-title">{{ class_session.title }}</span>
  <span class="class-card-details caption">
    {% if needs_trainer %}
    Needs a trainer
    {% elif is_cancelled %}
    Cancelled
    {% else %}
    <span title="{{ class_session.trainer.name }}">{{ class_session.trainer.name.split()[0] }}</span>
    <span>{{ class_session.booked_count }}/{{ class_session.capacity }}<span class="visually-hidden"> booked</span></span>
    {% endif %}
  </span>
  {% if class_session.status == "scheduled" %}{{ ui.meter(class_session.booked_count, class_session.capacity) }}{% endif %}
</a>
{% endmacro %}

{% block content %}
{% call ui.page_header(heading, eyebrow="Lentur " ~ studio.name ~ " · " ~ studio.zone | zone) %}
  <nav class="week-picker" aria-label="Week">
    <a href="{{ build_current_url(week=previous_week) }}" aria-label="Previous week">{{ icon("chevron-left") }}</a>
    <a href="{{ build_current_url(week=none) }}">This week</a>
    <a href="{{ build_current_url(week=next_week) }}" aria-label="Next week">{{ icon("chevron-right") }}</a>
  </nav>
  {% if is_owner %}
  {{ ui.link_button("Closed days", build_url("/admin/schedule/closures", studio=studio.id), "calendar-off", "quiet") }}
  {{ ui.link_button("New class", build_url("/admin/schedule/classes/new", studio=studio.id, day=[columns[0].day, today] | max), "plus") }}
  {% endif %}
{% endcall %}
{{ ui.studio_switcher(selection) }}

{% if classes_without_trainer %}
{% call ui.notice(tone="warning") %}
  <strong>{{ classes_without_trainer | length | count_of("class needs", "classes need") }} a trainer.</strong>
  The usual trainer is busy or no longer teaches there, so clients cannot book yet.
  {% if classes_without_trainer | length > schedule.MAX_LISTED_CLASS_COUNT %}These are the first {{ schedule.MAX_LISTED_CLASS_COUNT }}.{% endif %}
  <ul class="skipped-classes">
    {% for row in classes_without_trainer[:schedule.MAX_LISTED_CLASS_COUNT] %}
    <li>
      <span>{{ row.title }} · {{ row.starts_at | datetime(row.studio.zone) }} · {{ row.studio.name }}</span>
      <span class="actions">
        <a href="/admin/schedule/classes/{{ row.id }}/substitute">Choose a trainer</a>
        <a href="/admin/schedule/classes/{{ row.id }}/cancel">Cancel class</a>
      </span>
    </li>
    {% endfor %}
  </ul>
{% endcall %}
{% endif %}

{% if columns | selectattr("classes") | list or columns | selectattr("closure") | list %}
<nav class="day-links" aria-label="Days">
  {% for column in columns %}
  <a href="#day-{{ column.day }}" {% if column.day == today %}aria-current="date"{% endif %}>
    <span class="eyebrow">{{ column.day.strftime("%a") }}</span> {{ column.day.day }}
  </a>
  {% endfor %}
</nav>
<div class="week">
  {% for column in columns %}
  <section class="week-day" id="day-{{ column.day }}">
    <h2 class="eyebrow" {% if column.day == today %}aria-current="date"{% endif %}>{{ column.day.strftime("%a") }} {{ column.day.day }}</h2>
    {% for class_session in column.classes %}{{ class_card(class_session) }}{% endfor %}
    {% if column.closure %}
    <p class="closed-day">{{ icon("calendar-off") }} <strong>Closed</strong> <span class="caption">{{ column.closure.reason }}</span></p>
    {% elif is_owner and column.day >= today %}
    <a class="add-class" href="{{ build_url('/admin/schedule/classes/new', studio=studio.id, day=column.day) }}" aria-label="Add on {{ column.day | day }}">{{ icon("plus", size=16) }} Add</a>
    {% elif not column.classes %}
    <p class="caption">No classes</p>
    {% endif %}
  </section>
  {% endfor %}
</div>
{% elif columns[-1].day < today %}
{{ ui.empty_state("calendar-days", "No classes that week", studio.name ~ " held no class on these days.") }}
{% elif not has_trainer %}
{{ schedule.no_trainer_state(studio) }}
{% elif is_owner %}
{% call ui.empty_state("calendar-days", "No classes this week", "Add one class or a weekly series. Clients can book it in the app straight away.") %}
  {{ ui.link_button("Add a class", build_url("/admin/schedule/classes/new", studio=studio.id, day=[columns[0].day, today] | max), "plus") }}
{% endcall %}
{% else %}
{{ ui.empty_state("calendar-days", "No classes this week", "An owner adds classes to the schedule.") }}
{% endif %}
{% endblock %}
