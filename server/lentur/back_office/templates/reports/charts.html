{# Chart parts. Every figure that a shape shows also appears as text. #}

{% macro percent(ratio) %}{{ "{:.0%}".format(ratio) }}{% endmacro %}

{% macro count(value) %}{{ "{:,}".format(value).replace(",", ".") }}{% endmacro %}

{% macro share(value, maximum) %}{{ "{:.2%}".format([value, 0] | max / maximum if maximum > 0 else 0) }}{% endmacro %}

{# `entries` holds (tone, label) pairs. #}
{% macro legend(entries) %}
<ul class="legend">
  {% for tone, label in entries %}<li><span class="swatch {{ tone }}"></span>{{ label }}</li>{% endfor %}
</ul>
{% endmacro %}

{# Bars go in a <ul class="bars">. `accent_value` continues the bar in the accent color. #}
{% macro bar(label, text, caption, value, maximum, accent_value=0) %}
<li>
  <span class="bar-label">{{ label }} {% if caption %}<span class="caption">{{ caption }}</span>{% endif %}</span>
  <strong class="nowrap">{{ text }}</strong>
  <span class="bar" aria-hidden="true">
    <span class="primary" style="width: {{ share(value, maximum) }}"></span>
    {% if accent_value %}<span class="accent" style="width: {{ share(accent_value, maximum) }}"></span>{% endif %}
  </span>
</li>
{% endmacro %}

{% macro revenue_columns(chart, description) %}
<div class="column-chart" role="img" aria-label="{{ description }}">
  <div class="chart-grid">
    {% for label in chart.grid_labels %}<span>{{ label }}</span>{% endfor %}
  </div>
  <div class="chart-columns">
    {% for column in chart.columns %}
    <div class="chart-column" title="{{ column.label }}: {{ column.revenue.total_amount | rupiah }}">
      <span class="primary" style="height: {{ share(column.revenue.booking_amount, chart.maximum) }}"></span>
      <span class="accent" style="height: {{ share(column.revenue.card_amount, chart.maximum) }}"></span>
      {% if column.axis_label %}<small>{{ column.axis_label }}</small>{% endif %}
    </div>
    {% endfor %}
  </div>
</div>
{% endmacro %}

{% macro occupancy_heatmap(heatmap) %}
<table class="heatmap">
  <thead>
    <tr>
      <th scope="col"><span class="visually-hidden">Hour</span></th>
      {% for label in heatmap.weekday_labels %}<th scope="col">{{ label }}</th>{% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for hour, cells in heatmap.rows.items() %}
    <tr>
      <th scope="row">{{ "%02d:00" % hour }}</th>
      {% for cell in cells %}
      {% if cell %}
      <td class="level-{{ cell.level }}" title="{{ cell.figures.booked_count }} of {{ cell.figures.capacity }} spots in {{ cell.figures.class_count | count_of('class', 'classes') }}">{{ percent(cell.figures.occupancy) }}</td>
      {% else %}
      <td><span class="visually-hidden">No class</span></td>
      {% endif %}
      {% endfor %}
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}
