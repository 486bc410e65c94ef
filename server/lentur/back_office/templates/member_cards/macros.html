{# Import with: {% import "member_cards/macros.html" as cards with context %} #}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% macro status_tag(card) %}
{% if card.pay_by %}{{ ui.tag("Awaiting payment", "warning") }}
{% elif card.status == "pending" %}{{ ui.tag("Pending at the app store", "warning") }}
{% elif card.status == "active" %}{{ ui.tag("Active", "success") if card.credits_left else ui.tag("Used up") }}
{% elif card.status == "expired" %}{{ ui.tag("Expired") }}
{% else %}{{ ui.tag("Refunded", "danger") }}
{% endif %}
{% endmacro %}

{% macro last_day(deadline) %}{{ get_last_valid_time(deadline) | date(card_zone) }}{% endmacro %}

{% macro included_services(services) %}
{%- for service in services -%}
{{ service.name }}{% if service.only_at %} ({{ service.only_at | join(", ") }}){% endif %}{{ "" if loop.last else ", " }}
{%- else %}No services{% endfor -%}
{% endmacro %}

{% macro owner_fields(form) %}
<div class="field-row">{{ forms.field(form.owner_name) }}{{ forms.field(form.owner_phone) }}</div>
{{ forms.field(form.owner_email) }}
{% endmacro %}

{% macro payment_fields(form) %}
{{ forms.field(form.method) }}
{{ forms.field(form.studio_id) }}
{% endmacro %}

{% macro booking_table(bookings) %}
{% call ui.table(["Class", "Booked by", "Credits>"]) %}
  {% for booking in bookings %}
  {% set class_session = booking.class_session %}
  <tr>
    <td>
      <a class="row-link" href="/admin/bookings/{{ booking.id }}">{{ class_session.title }}</a>
      <span class="caption">{{ class_session.starts_at | datetime(class_session.studio.zone) }} · {{ class_session.studio.name }}</span>
    </td>
    <td data-label="Booked by">{{ booking.name }}</td>
    <td class="numeric" data-label="Credits">{{ booking.credits_used }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% endmacro %}
