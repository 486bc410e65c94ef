{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/classes.html" as classes with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "bookings" %}

{% block title %}Bookings{% endblock %}

{% block content %}
{{ ui.page_header("Bookings", subtitle="To book for a client, open the class from Today or the schedule.") }}
{{ forms.search("Search bookings", query, "Name, phone, email or code") }}
{% if results.items %}
{% call ui.table(["Client", "Class", "People>", "Status", "Due>"]) %}
  {% for booking in results.items %}
  <tr>
    <td>
      <a class="row-link" href="/admin/bookings/{{ booking.id }}">{{ booking.name }}</a>
      {% if booking.phone %}<span class="caption">{{ booking.phone | phone }}</span>{% endif %}
    </td>
    <td>{{ booking.class_session.title }}<span class="caption">{{ classes.describe(booking.class_session) }}</span></td>
    <td class="numeric" data-label="People">{{ booking.party_size }}</td>
    <td data-label="Status">{{ parts.status_tag(booking) }}</td>
    <td class="numeric" data-label="Due">{{ parts.amount_due(booking) }}</td>
  </tr>
  {% endfor %}
{% endcall %}
{% elif query.strip() %}
{{ ui.empty_state("search-x", "No booking matches", "Try part of a name or email, the last digits of a phone number, or a whole ticket code.") }}
{% else %}
{{ ui.empty_state("ticket", "No bookings yet", "Bookings from the app and the desk appear here, the newest first.") }}
{% endif %}
{{ ui.pagination(results) }}
{% endblock %}
