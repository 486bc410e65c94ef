{% import "macros/ui.html" as ui with context %}
{% import "macros/classes.html" as classes with context %}
{% set studio = studio_day.studio %}
{% set revenue = studio_day.revenue %}

<section class="stack studio-day">
  <h2>Lentur {{ studio.name }} <span class="eyebrow">{{ studio_day.day | day }} · {{ studio.zone | zone }}</span></h2>
  <dl class="stats">
    {{ ui.stat("Booked", studio_day.attendance.booked_count) }}
    {{ ui.stat("Checked in", studio_day.attendance.checked_in_count) }}
    {{ ui.stat("To collect", studio_day.attendance.amount_to_collect | rupiah) }}
    {{ ui.stat("Taken today", revenue.total.total_amount | rupiah) }}
  </dl>
  <div class="columns">
    {% if studio_day.classes %}
    {% call ui.table(["Class", "Booked", "Checked in>", "To collect>"]) %}
      {% for class_session, attendance in studio_day.classes %}
      <tr>
        <td>
          <a class="row-link" href="/admin/classes/{{ class_session.id }}">{{ class_session.starts_at | time(studio.zone) }} {{ class_session.title }}</a>
          {{ classes.status_tag(class_session) }}
          <span class="caption">{{ class_session.trainer.name }}{{ " · " ~ attendance.no_show_count | count_of("no-show") if attendance.no_show_count else "" }}</span>
        </td>
        <td data-label="Booked">{{ attendance.booked_count }}/{{ class_session.capacity }}{{ ui.meter(attendance.booked_count, class_session.capacity) }}</td>
        <td class="numeric" data-label="Checked in">{{ attendance.checked_in_count }}</td>
        <td class="numeric" data-label="To collect">{{ attendance.amount_to_collect | rupiah }}</td>
      </tr>
      {% endfor %}
    {% endcall %}
    {% else %}
    {% call ui.empty_state("calendar-days", "No classes today", "The schedule shows the rest of the week.") %}
      {{ ui.link_button("Open schedule", build_url("/admin/schedule", studio=studio.id), variant="secondary") }}
    {% endcall %}
    {% endif %}
    <div class="card">
      <h3>Payments today</h3>
      <dl class="facts">
        {% for method, method_revenue in revenue.by_method.items() %}
        {{ ui.fact(method | payment_method, method_revenue.total_amount | rupiah) }}
        {% endfor %}
      </dl>
      {% if revenue.total.refund_amount %}<p class="caption">After refunds of {{ revenue.total.refund_amount | rupiah }}.</p>{% endif %}
    </div>
  </div>
</section>
