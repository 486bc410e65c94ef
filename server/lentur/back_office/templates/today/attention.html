{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/classes.html" as classes with context %}

{# The body of the call holds the task's buttons. #}
{% macro task(icon_name, title, explanation=none) %}
<li>
  <span class="task-marker">{{ icon(icon_name) }}</span>
  <div><strong>{{ title }}</strong>{% if explanation %}<div class="caption">{{ explanation }}</div>{% endif %}</div>
  {% if caller is defined %}<div class="actions">{{ caller() }}</div>{% endif %}
</li>
{% endmacro %}

{% set tasks %}
{% if overdue_delivery_count %}
{{ task("clock-alert", "Emails and pushes are not going out", overdue_delivery_count ~ " overdue. Ask whoever runs your server to check the worker, the scheduler and Redis.") }}
{% endif %}

{% if failed_deliveries %}
{% set explanation %}
  {% for delivery in failed_deliveries %}
  <p>{{ delivery.description }} ({{ delivery.channel }}) to {{ delivery.recipient }}, {{ delivery.failed_at | datetime(zone) }}. {{ delivery.explanation }}</p>
  {% endfor %}
{% endset %}
{% call task("mail-warning", failed_delivery_count | count_of("message") ~ " could not be delivered", explanation) %}
  {{ forms.post_button("Dismiss", "/admin/deliveries/dismiss", variant="quiet small") }}
  {{ forms.post_button("Send again", "/admin/deliveries/retry", variant="secondary small") }}
{% endcall %}
{% endif %}

{% if unanswered_thread_count %}
{% call task("message-circle", unanswered_thread_count | count_of("chat needs", "chats need") ~ " an answer") %}
  {{ ui.link_button("Open inbox", "/admin/inbox", variant="secondary small") }}
{% endcall %}
{% endif %}

{% if unpaid_card_count %}
{% call task("credit-card", unpaid_card_count | count_of("member card is", "member cards are") ~ " to be paid at the studio") %}
  {{ ui.link_button("Open cards", "/admin/member-cards?status=pending", variant="secondary small") }}
{% endcall %}
{% endif %}

{% if classes_without_trainer %}
{% set first_class = classes_without_trainer[0] %}
{% call task("user-x", classes_without_trainer | length | count_of("class needs", "classes need") ~ " another trainer", "The first is " ~ first_class.title ~ ", " ~ classes.describe(first_class) ~ ".") %}
  {{ ui.link_button("Choose a trainer", "/admin/schedule/classes/" ~ first_class.id ~ "/substitute", variant="secondary small") }}
{% endcall %}
{% endif %}

{% for booking in overpaid_bookings %}
{% call task("undo-2", booking.name ~ " is owed a refund of " ~ (-booking.amount_due) | rupiah, booking.class_session.title ~ " · " ~ classes.describe(booking.class_session)) %}
  {{ ui.link_button("Open booking", "/admin/bookings/" ~ booking.id, variant="secondary small") }}
{% endcall %}
{% endfor %}

{% for deletion_request in deletion_requests if is_owner %}
{% set name = deletion_request.contact.name if deletion_request.contact else "An app client" %}
{% call task("shield-check", name ~ " asked for their data to be deleted", deletion_request.created_at | datetime(zone)) %}
  {{ ui.link_button("Review request", "/admin/privacy/devices/" ~ deletion_request.device_id, variant="secondary small") }}
{% endcall %}
{% endfor %}
{% endset %}

{% if tasks.strip() %}
<section class="card">
  <h2>Needs attention</h2>
  <ul class="task-list">{{ tasks }}</ul>
</section>
{% endif %}
