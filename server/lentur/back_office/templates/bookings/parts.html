{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% macro status_tag(booking) %}
{% if booking.status == "cancelled" %}{{ ui.tag("Cancelled", "danger") }}
{% elif booking.status == "checked_in" %}{{ ui.tag("Checked in", "success") }}
{% elif is_no_show(booking) %}{{ ui.tag("No-show", "warning") }}
{% else %}{{ ui.tag("Confirmed") }}
{% endif %}
{% endmacro %}

{% macro amount_due(booking) %}
{% if booking.amount_due > 0 %}<strong>{{ booking.amount_due | rupiah }}</strong>
{% elif booking.amount_due < 0 %}{{ ui.tag("Refund " ~ (-booking.amount_due) | rupiah, "warning") }}
{% elif booking.status == "cancelled" %}<span class="muted">Nothing</span>
{% else %}<span class="muted">{{ "Member card" if booking.member_card_id and not booking.total else "Paid" }}</span>
{% endif %}
{% endmacro %}

{# The last row of a <dl class="facts">. #}
{% macro balance(booking) %}
<div class="total">
  <dt>{{ "Refund owed" if booking.amount_due < 0 else "Due" }}</dt>
  <dd>{{ booking.amount_due | abs | rupiah }}</dd>
</div>
{% endmacro %}

{% macro check_in_button(booking, origin, size="") %}
{% set path = "/admin/bookings/" ~ booking.id %}
{% if booking.status == "checked_in" %}
{{ forms.post_button("Undo check-in", build_url(path ~ "/undo-check-in", origin=origin), variant="quiet " ~ size) }}
{% elif is_check_in_open(booking) %}
{{ forms.post_button("Check in", build_url(path ~ "/check-in", origin=origin), "check", size) }}
{% endif %}
{% endmacro %}

{# The header of a page that acts on one booking. #}
{% macro action_header(title, booking, back_path=none) %}
{{ ui.page_header(
  title,
  back=("Back", back_path) if back_path else (booking.name, "/admin/bookings/" ~ booking.id),
  subtitle=booking.name ~ " · " ~ booking.class_session.title ~ " · " ~ booking.class_session.starts_at | datetime(booking.class_session.studio.zone),
) }}
{% endmacro %}

{% macro order_fields(form) %}
<div class="field-row">{{ forms.field(form.party_size) }}{{ forms.field(form.guest_names, rows=2) }}</div>
{% if form.list_extra_fields() %}
<h2>Extras</h2>
<div class="field-row compact">
  {% for field in form.list_extra_fields() %}{{ forms.field(field, is_optional_shown=false) }}{% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro payment_history(payments, zone) %}
<dl class="facts">
  {% for payment in payments %}
  <div>
    <dt>
      <strong>{{ payment.method | payment_method }}{{ " refund" if payment.amount < 0 else "" }}</strong>
      <p class="caption">{{ payment.taken_at | datetime(zone) }}{{ " · " ~ payment.taken_by.name if payment.taken_by else "" }}</p>
    </dt>
    <dd class="nowrap">{{ payment.amount | rupiah }}</dd>
  </div>
  {% endfor %}
</dl>
{% endmacro %}
