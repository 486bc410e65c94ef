{% set revenue = report.revenue %}
{% set unit = "month" if revenue.is_monthly else "day" %}
{% if revenue.total.total_amount or revenue.total.refund_amount %}
<div class="columns report-row">
  <section class="card">
    <div class="section-header">
      <h2>Revenue by {{ unit }}</h2>
      {{ charts.legend([("primary", "Bookings " ~ revenue.total.booking_amount | rupiah), ("accent", "Cards " ~ revenue.total.card_amount | rupiah)]) }}
    </div>
    {{ charts.revenue_columns(revenue_chart, "Revenue in rupiah by " ~ unit ~ ". The figures follow in a table.") }}
    <details class="chart-table">
      <summary>Show the figures</summary>
      {% call ui.table([unit | capitalize, "Bookings>", "Cards>", "Revenue>"]) %}
        {% for column in revenue_chart.columns %}
        <tr>
          <td>{{ column.label }}</td>
          <td class="numeric" data-label="Bookings">{{ column.revenue.booking_amount | rupiah }}</td>
          <td class="numeric" data-label="Cards">{{ column.revenue.card_amount | rupiah }}</td>
          <td class="numeric" data-label="Revenue"><strong>{{ column.revenue.total_amount | rupiah }}</strong></td>
        </tr>
        {% endfor %}
      {% endcall %}
    </details>
  </section>
  <section class="card">
    <h2>Revenue by method</h2>
    {% set maximum = revenue.by_method.values() | map(attribute="total_amount") | max %}
    <ul class="bars">
      {% for method, row in revenue.by_method.items() | sort(attribute="1.total_amount", reverse=true) %}
      {{ charts.bar(method | payment_method, row.total_amount | rupiah, row.card_amount and "Cards " ~ row.card_amount | rupiah, row.booking_amount, maximum, [row.card_amount, 0] | max) }}
      {% endfor %}
    </ul>
    <p class="caption">Money taken at {{ studio.name }}, less refunds, on the day that it was taken.</p>
  </section>
</div>
{% else %}
{{ ui.empty_state("banknote", "No payments in this period", "Revenue appears here once the desk or a trainer records a payment.") }}
{% endif %}
