<div class="columns equal report-row">
  <section class="card">
    {% set sales = report.card_sales %}
    <div class="section-header">
      <h2>Card sales</h2>
      {% if sales %}
      {{ charts.legend([("primary", "At " ~ studio.name ~ " " ~ sales | sum("studio_amount") | rupiah), ("accent", "In the app " ~ sales | sum("store_amount") | rupiah)]) }}
      {% endif %}
    </div>
    {% if sales %}
    <ul class="bars">
      {% for row in sales %}
      {{ charts.bar(row.package_name, row.total_amount | rupiah, row.sold_count ~ " sold", row.studio_amount, sales[0].total_amount, [row.store_amount, 0] | max) }}
      {% endfor %}
    </ul>
    <p class="caption">A sale in the app belongs to no studio, so it is not part of the revenue above.</p>
    {% else %}
    {{ ui.empty_state("credit-card", "No cards sold", "No card was paid for in this period.") }}
    {% endif %}
  </section>
  <section class="card">
    {% set balances = report.unspent_credits %}
    <div class="section-header">
      <h2>Unspent credits</h2>
      {% if balances %}
      <p class="caption">{{ balances | sum("credit_count") | count_of("credit") }}, worth {{ balances | sum("amount") | rupiah }}</p>
      {% endif %}
    </div>
    {% if balances %}
    <ul class="bars">
      {% for row in balances %}
      {{ charts.bar(row.package_name, row.credit_count | count_of("credit"), row.card_count | count_of("card") ~ " · " ~ row.amount | rupiah, row.credit_count, balances[0].credit_count) }}
      {% endfor %}
    </ul>
    <p class="caption">Today, on valid cards, for all studios together.</p>
    {% else %}
    {{ ui.empty_state("ticket", "No unspent credits", "No valid card has a credit left today.") }}
    {% endif %}
  </section>
</div>
