{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "inbox/parts.html" as parts with context %}
{% set section = "privacy" %}

{% macro action_fields(action) %}
<input type="hidden" name="action" value="{{ action }}">
<input type="hidden" name="phone" value="{{ scope.phone or '' }}">
<input type="hidden" name="email" value="{{ scope.email or '' }}">
{% endmacro %}

{% block title %}Client data{% endblock %}
{% block content %}
{% set searched = [scope.phone and scope.phone | phone, scope.email] | select | join(" · ") %}
{% if searched %}
{{ ui.page_header(searched, back=("Privacy", "/admin/privacy"), subtitle="Every record that carries these details.") }}
{% else %}
{% set device_id = scope.device_ids[0] %}
{{ ui.page_header(parts.client_name(contacts.get(device_id), device_id), back=("Privacy", "/admin/privacy"),
     subtitle="Asked in the app on " ~ requested_at | datetime(zone) ~ " to delete their data." if requested_at else "Everything that this client's app holds.") }}
{% endif %}

{% if searched and not records.ids %}
{% call ui.empty_state("search", "No records", "No booking, card or waitlist entry has these details. They may be erased already.") %}
{{ ui.link_button("Search again", "/admin/privacy", variant="secondary") }}
{% endcall %}
{% else %}
<dl class="stats">
  {{ ui.stat("Unspent credits", records.unspent_credit_count, "Lost when erased") }}
  {{ ui.stat("Upcoming bookings", records.upcoming_bookings | length, "Cancelled when erased") }}
  {{ ui.stat("All bookings", records.bookings | length, "Kept without a name") }}
  {{ ui.stat("Chats", records.threads | length, "Deleted with their media") }}
</dl>

{% for device_id in scope.shared_device_ids %}
{% call ui.notice(tone="warning") %}
Some of these records are in an app that also holds other contact details, last used by {{ contacts[device_id].name }}.
Its chats and other records stay. <a href="/admin/privacy/devices/{{ device_id }}">Review that app's data</a>
{% endcall %}
{% endfor %}

<div class="columns">
  <div class="stack">
    <h2>Upcoming bookings</h2>
    {% if records.upcoming_bookings %}
    {% call ui.table(["Class", "Name", "Party>", "Paid>"]) %}
    {% for booking in records.upcoming_bookings | reverse %}
    {% set class_session = booking.class_session %}
    <tr>
      <td>
        <a class="row-link" href="/admin/bookings/{{ booking.id }}">{{ class_session.title }}</a>
        <span class="caption">{{ class_session.starts_at | datetime(class_session.studio.zone) }}</span>
      </td>
      <td data-label="Name">{{ booking.name }}</td>
      <td class="numeric" data-label="Party">{{ booking.party_size }}</td>
      <td class="numeric" data-label="Paid">{{ booking.paid_amount | rupiah }}</td>
    </tr>
    {% endfor %}
    {% endcall %}
    {% else %}
    <p class="muted">None.</p>
    {% endif %}

    <h2>Member cards</h2>
    {% if records.cards %}
    {% call ui.table(["Card", "Name", "Credits left>"]) %}
    {% for card in records.cards %}
    <tr>
      <td><a class="row-link" href="/admin/member-cards/{{ card.id }}">{{ card.name }}</a><span class="caption">{{ card.status | capitalize }}</span></td>
      <td data-label="Name">{{ card.owner_name }}</td>
      <td class="numeric" data-label="Credits left">{{ card.credits_left }}</td>
    </tr>
    {% endfor %}
    {% endcall %}
    {% else %}
    <p class="muted">None.</p>
    {% endif %}

    <h2>Names on these records</h2>
    <p class="muted">{{ records.names | join(", ") or "None." }}</p>
  </div>

  <div class="stack">
    {% call forms.form(class="card", **{"data-download": ""}) %}
    <h2>Export</h2>
    <p class="muted">A ZIP file with their bookings, cards, payments and chats, including videos and voice messages.</p>
    {{ action_fields("export") }}
    <button class="button secondary">{{ icon("download") }} Export data</button>
    {% endcall %}

    {% call forms.form(form, class="card") %}
    <h2>Erase</h2>
    <p class="muted">Removes their name, phone, email, guests, chats and waitlist entries, also from their app. Totals stay in the reports. Settle any refund first.</p>
    {{ action_fields("erase") }}
    {{ forms.field(form.is_confirmed) }}
    <button class="button danger">{{ icon("trash-2") }} Erase data</button>
    {% endcall %}
  </div>
</div>
{% endif %}
{% endblock %}
