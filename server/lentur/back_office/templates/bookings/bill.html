{# The price, member card and payments on the booking page. #}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "bookings/parts.html" as parts with context %}
{% set is_cancelled = booking.status == "cancelled" %}
{% set paying_count = booking.party_size - booking.credits_used %}

<div class="stack">
  <section class="card">
    <div class="section-header">
      <h2>Bill</h2>
      {% if card and not is_cancelled %}
      {{ forms.post_button("Remove card", path ~ "/card/remove", variant="quiet small") }}
      {% elif not is_cancelled %}
      {{ ui.link_button("Apply a member card", path ~ "/card", "credit-card", "quiet small") }}
      {% endif %}
    </div>
    <dl class="facts">
      {% if paying_count %}{{ ui.fact(paying_count ~ " × Class", (paying_count * booking.class_price) | rupiah) }}{% endif %}
      {% if card %}
      <div>
        <dt><a href="/admin/member-cards/{{ card.id }}">{{ card.name }}</a></dt>
        <dd>{{ booking.credits_used | count_of("credit") }}{{ ", returned" if is_cancelled and booking.credits_used else "" }}</dd>
      </div>
      {% endif %}
      {% for line in booking.services %}
      {{ ui.fact(line.qty ~ " × " ~ line.name, "Included" if line.included else (line.qty * line.unit_price) | rupiah) }}
      {% endfor %}
      {{ ui.fact("Total, not charged" if is_cancelled else "Total", booking.total | rupiah) }}
      {{ ui.fact("Paid", booking.paid_amount | rupiah) }}
      {{ parts.balance(booking) }}
    </dl>
    {% if booking.amount_due < 0 and not is_owner %}{{ ui.notice("An owner records the refund.") }}{% endif %}
  </section>

  {% if booking.amount_due > 0 %}
  {% call forms.form(form, action=path ~ "/payment", class="card") %}
    <h2>Take a payment</h2>
    {% for field in form %}{{ forms.field(field) }}{% endfor %}
    {{ forms.buttons("Record payment") }}
  {% endcall %}
  {% endif %}

  {% if payments %}
  <section class="card">
    <div class="section-header">
      <h2>Payments</h2>
      {% if is_owner and booking.paid_amount %}{{ ui.link_button("Record a refund", path ~ "/refund", "undo-2", "quiet small") }}{% endif %}
    </div>
    {{ parts.payment_history(payments, zone) }}
  </section>
  {% endif %}
</div>
