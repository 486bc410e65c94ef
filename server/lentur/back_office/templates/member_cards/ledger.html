{% import "macros/ui.html" as ui with context %}
{% import "member_cards/macros.html" as cards with context %}
{% set reason_labels = {
  "purchase": "Bought",
  "booking": "Booked",
  "booking_change": "Booking changed",
  "cancellation": "Booking cancelled",
  "adjustment": "Credits adjusted",
  "expiry_change": "Expiry changed",
  "refund": "Refunded",
} %}
{% call ui.table(["Entry", "When", "Credits>"]) %}
  {% for entry in ledger.items %}
  {% set class_session = entry.class_session %}
  <tr>
    <td>
      {% if entry.booking_id %}
      <a class="row-link" href="/admin/bookings/{{ entry.booking_id }}">{{ reason_labels[entry.reason] }}</a>
      <span class="caption">{{ class_session.title }} · {{ class_session.starts_at | datetime(class_session.studio.zone) }}</span>
      {% else %}
      <strong>{{ reason_labels[entry.reason] }}{% if entry.new_expires_at %} to {{ cards.last_day(entry.new_expires_at) }}{% endif %}</strong>
      {% if entry.admin %}<span class="caption">{{ [entry.admin.name, entry.note] | select | join(" · ") }}</span>{% endif %}
      {% endif %}
    </td>
    <td class="nowrap" data-label="When">{{ entry.created_at | datetime(card_zone) }}</td>
    <td class="numeric" data-label="Credits">{{ "%+d" | format(entry.credit_change) if entry.credit_change else "–" }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{{ ui.pagination(ledger) }}
