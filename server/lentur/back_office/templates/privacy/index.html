{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "inbox/parts.html" as parts with context %}
{% set section = "privacy" %}

{% block title %}Privacy{% endblock %}
{% block content %}
{{ ui.page_header("Privacy", subtitle="Give a client a copy of their data, or erase it.") }}
<div class="columns">
  <section class="stack">
    <h2>Deletion requests</h2>
    {% if deletion_requests %}
    {% call ui.table(["Client", "Asked", ""]) %}
    {% for item in deletion_requests %}
    <tr>
      <td>
        <strong>{{ parts.client_name(item.contact, item.device_id) }}</strong>
        <span class="caption">{{ item.contact.phone | phone if item.contact else "Has never booked" }}</span>
      </td>
      <td data-label="Asked">{{ item.created_at | datetime(zone) }}</td>
      <td><div class="actions">{{ ui.link_button("Review", "/admin/privacy/devices/" ~ item.device_id, variant="secondary small") }}</div></td>
    </tr>
    {% endfor %}
    {% endcall %}
    {% else %}
    {{ ui.empty_state("shield-check", "No open requests", "When a client chooses “Delete my data” in the app, the request appears here and on Today.") }}
    {% endif %}
  </section>
  <section class="stack">
    <h2>Asked at the desk</h2>
    {% call forms.form(form, class="card") %}
    <p class="muted">Check first that the phone number or email is theirs. You see the records before anything is erased.</p>
    {{ forms.field(form.phone, autocomplete="off") }}
    {{ forms.field(form.email, autocomplete="off") }}
    {{ forms.buttons("Find records") }}
    {% endcall %}
  </section>
</div>
{% endblock %}
