{% set classes = report.classes %}
{% if classes.total.class_count %}
<div class="columns equal report-row">
  <section class="card">
    <h2>Occupancy by class</h2>
    <ul class="bars">
      {% for title, figures in classes.by_title %}
      {{ charts.bar(title, charts.percent(figures.occupancy), figures.class_count | count_of("class", "classes"), figures.booked_count, figures.capacity) }}
      {% endfor %}
    </ul>
  </section>
  <section class="card">
    <h2>Occupancy by weekday and hour</h2>
    {{ charts.occupancy_heatmap(heatmap) }}
    <p class="caption">Spots booked, by the hour of the start. Darker is fuller.</p>
  </section>
  <section class="card">
    <div class="section-header">
      <h2>Attendance and no-shows</h2>
      {{ charts.legend([("primary", "Attended " ~ charts.count(classes.total.attended_count)), ("accent", "No-shows " ~ charts.count(classes.total.no_show_count))]) }}
    </div>
    <ul class="bars">
      {% for title, figures in classes.by_title | sort(attribute="1.attendance") if figures.booked_count %}
      {{ charts.bar(title, charts.percent(figures.attendance), figures.no_show_count | count_of("no-show") ~ " of " ~ charts.count(figures.booked_count), figures.attended_count, figures.booked_count, figures.no_show_count) }}
      {% endfor %}
    </ul>
    <p class="caption">A no-show is booked and never checked in.{% if classes.total.cancelled_count %} Clients also cancelled {{ classes.total.cancelled_count | count_of("spot") }} beforehand.{% endif %}</p>
  </section>
  <section class="card">
    <h2>Classes per trainer</h2>
    <ul class="bars">
      {% for name, figures in classes.by_trainer %}
      {{ charts.bar(name, figures.class_count | count_of("class", "classes"), "%g h" % (figures.hour_count | round(1)) ~ " · " ~ charts.percent(figures.occupancy) ~ " full", figures.class_count, classes.by_trainer[0][1].class_count) }}
      {% endfor %}
    </ul>
  </section>
</div>
{% else %}
{{ ui.empty_state("calendar-days", "No classes held in this period", "Occupancy and attendance count a class once it has ended.") }}
{% endif %}
