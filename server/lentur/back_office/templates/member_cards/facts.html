{% import "macros/ui.html" as ui with context %}
{% import "member_cards/macros.html" as cards with context %}
<section class="card">
  <div class="section-header"><h2>{{ card.name }}</h2>{{ cards.status_tag(card) }}</div>
  <dl class="facts">
    {{ ui.fact("Terms", card.credits | count_of("credit") ~ ", " ~ card.valid_days | count_of("day")) }}
    {{ ui.fact("Classes", card.covered_class_types | map("class_type") | join(", ")) }}
    {{ ui.fact("Includes", cards.included_services(services)) }}
    {{ ui.fact("Price", card.price | rupiah) }}
    {% call ui.fact("Reference") %}<span class="caption">{{ card.payment_ref }}</span>{% endcall %}
  </dl>
</section>
{% if not is_erased(card) %}
<section class="card">
  <div class="section-header">
    <h2>Owner</h2>
    {{ ui.link_button("Correct details", "/admin/member-cards/" ~ card.id ~ "/owner", variant="quiet small") }}
  </div>
  <dl class="facts">
    {% call ui.fact("Phone") %}<a href="tel:{{ card.owner_phone }}">{{ card.owner_phone | phone }}</a>{% endcall %}
    {{ ui.fact("Email", card.owner_email) }}
    {{ ui.fact("In the app", "Yes" if card.device_id else "Not yet") }}
  </dl>
  {% if not card.device_id %}
  <p class="caption">The client opens Cards in the app, taps “Find my cards and tickets” and enters this email.</p>
  {% endif %}
</section>
{% endif %}
{% if payments %}
<section class="card">
  <h2>Payments</h2>
  <dl class="facts">
    {% for payment in payments %}
    {% call ui.fact(("Refund, " if payment.amount < 0 else "") ~ payment.method | payment_method) %}
      {{ payment.amount | rupiah }}
      <p class="caption">{{ payment.taken_at | date(card_zone) }}{% if payment.taken_by %} · {{ payment.taken_by.name }}{% endif %}</p>
    {% endcall %}
    {% endfor %}
  </dl>
</section>
{% endif %}
