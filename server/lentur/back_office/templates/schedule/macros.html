{# The parts that the schedule's pages share. #}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% set MAX_LISTED_CLASS_COUNT = 5 %}

{% macro class_header(title, summary) %}
{{ ui.page_header(title, subtitle=summary.description, back=("Class", summary.url)) }}
{% endmacro %}

{% macro day_range(first_day, last_day) %}
{{- first_day | date }}{% if last_day and last_day != first_day %} – {{ last_day | date }}{% endif -%}
{% endmacro %}

{% macro no_trainer_state(studio) %}
{% call ui.empty_state("users", "Add a trainer first", "Every class has a trainer, and " ~ studio.name ~ " has none yet.") %}
  {% if is_owner %}{{ ui.link_button("Add a trainer", "/admin/trainers/new", "plus") }}{% endif %}
{% endcall %}
{% endmacro %}

{# The body of the call follows the fields of the time. #}
{% macro class_fields(form, studio) %}
<section class="card">
  <h2>What</h2>
  {{ forms.field(form.title) }}
  {{ forms.field(form.type) }}
  {{ forms.field(form.description) }}
  <div class="field-row">{{ forms.field(form.capacity) }}{{ forms.field(form.price) }}</div>
</section>
<section class="card">
  <div class="section-header">
    <h2>When and who</h2>
    <p class="caption">{{ studio.name }} time, {{ studio.zone | zone }}</p>
  </div>
  {{ forms.field(form.day) }}
  <div class="field-row paired">{{ forms.field(form.start_time) }}{{ forms.field(form.duration_min) }}</div>
  {{ forms.field(form.trainer_id) }}
  {{ caller() }}
</section>
{% endmacro %}

{# `changes` holds (label, current text, new text) triples. #}
{% macro change_list(changes) %}
<dl class="facts">
  {% for label, current_text, new_text in changes %}
  {% call ui.fact(label) %}
    <span class="muted">{{ current_text or "None" }}</span>
    {{ icon("arrow-right", size=14) }}<span class="visually-hidden">becomes</span>
    <strong>{{ new_text or "None" }}</strong>
  {% endcall %}
  {% endfor %}
</dl>
{% endmacro %}

{% macro impact_summary(impact, is_cancellation) %}
{% if impact.client_count %}
{% call ui.notice(tone="warning") %}
  <strong>This affects {{ impact.client_count | count_of("client") }}.</strong>
  <ul class="effects">
    {% if impact.booking_count %}
    <li>
      {{ impact.booking_count | count_of("booking") }} for {{ impact.people_count | count_of("person", "people") }}
      {{ "will be cancelled" if is_cancellation else "will be updated" }}.
    </li>
    {% endif %}
    {% if impact.waitlist_count %}<li>The waitlist of {{ impact.waitlist_count | count_of("client") }} will be closed.</li>{% endif %}
    {% if is_cancellation and impact.credit_count %}<li>{{ impact.credit_count | count_of("credit") }} will go back to member cards.</li>{% endif %}
    {% if is_cancellation and impact.paid_amount %}<li>{{ impact.paid_amount | rupiah }} is already paid. An owner records each refund on its booking.</li>{% endif %}
    {% if impact.client_count > impact.unreachable_count %}<li>Clients get a push and an email.</li>{% endif %}
    {% if impact.unreachable_count %}<li>Call the {{ impact.unreachable_count | count_of("client") }} who booked at the desk without an email.</li>{% endif %}
  </ul>
{% endcall %}
{% else %}
{{ ui.notice("No client is affected.") }}
{% endif %}
{% endmacro %}

{% macro affected_classes(impact) %}
{% if impact.classes | length > 1 %}
<h2>{{ impact.classes | length }} classes</h2>
<ul class="affected-classes">
  {% for row in impact.classes[:MAX_LISTED_CLASS_COUNT] %}
  <li>
    <span><strong>{{ row.local_start | datetime(row.local_start.tzinfo) }}</strong> <span class="caption">{{ row.title }} · {{ row.trainer_name }}</span></span>
    <span class="muted nowrap">{{ row.booked_count }} booked</span>
  </li>
  {% endfor %}
  {% if impact.classes | length > MAX_LISTED_CLASS_COUNT %}
  <li class="muted">And {{ impact.classes | length - MAX_LISTED_CLASS_COUNT }} more, until {{ impact.classes[-1].local_start.date() | date }}.</li>
  {% endif %}
</ul>
{% endif %}
{% endmacro %}

{% macro stale_confirmation_notice(form) %}
{% if form.confirmed_client_count.data is not none %}
{{ ui.notice("Nothing is saved yet: the bookings changed in the meantime. Check the numbers again.", "danger") }}
{% endif %}
{% endmacro %}

{% macro confirm_button(label, impact, variant="") %}
<button class="button {{ variant }}" name="confirmed_client_count" value="{{ impact.client_count }}">{{ label }}</button>
{% endmacro %}

{# Posts the submitted fields again. The body of the call describes the change. #}
{% macro confirmation(form, impact, submit_label, is_cancellation=false) %}
{% set description = caller() %}
{% call forms.form(class="card narrow") %}
  {% for field in form if field.name != "confirmed_client_count" %}
  {% for value in field.raw_data or [] %}<input type="hidden" name="{{ field.name }}" value="{{ value }}">{% endfor %}
  {% endfor %}
  {{ stale_confirmation_notice(form) }}
  {{ description }}
  {{ impact_summary(impact, is_cancellation) }}
  {{ affected_classes(impact) }}
  <div class="actions form-actions">
    {{ confirm_button(submit_label, impact, "danger" if is_cancellation else "") }}
    <button class="button secondary" name="is_going_back" value="y">Go back</button>
  </div>
{% endcall %}
{% endmacro %}
