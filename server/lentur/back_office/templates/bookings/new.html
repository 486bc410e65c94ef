{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set section = "schedule" %}
{% set class_path = "/admin/classes/" ~ class_session.id %}

{% block title %}Book a client{% endblock %}

{% block content %}
{{ ui.page_header(
  "Book a client",
  back=(class_session.title, class_path),
  subtitle=class_session.starts_at | datetime(class_session.studio.zone) ~ " · " ~ class_session.price | rupiah ~ " a person · " ~ class_session.spots_left | count_of("spot") ~ " left",
) }}
{% call forms.form(form, class="card narrow") %}
  {{ forms.field(form.idempotency_key) }}
  {% if is_card_choice_pending %}{{ ui.notice("Not booked yet. Choose whether a member card pays for this booking.", "warning") }}{% endif %}
  {% if form.member_card_id.choices %}{{ forms.field(form.member_card_id) }}{% endif %}
  {{ forms.field(form.name) }}
  <div class="field-row">{{ forms.field(form.phone) }}{{ forms.field(form.email) }}</div>
  {{ parts.order_fields(form) }}
  {% if not form.member_card_id.choices %}<p class="caption">If this phone or email has a member card, you are asked about it next.</p>{% endif %}
  {{ forms.buttons("Book", class_path) }}
{% endcall %}
{% endblock %}
