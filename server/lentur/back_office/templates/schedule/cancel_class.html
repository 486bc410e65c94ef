{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Cancel class{% endblock %}

{% block content %}
{% set shown_impact = impact or expected_impact %}
{% set is_one_class = scope == "class" %}
{{ schedule.class_header("Cancel this class?" if is_one_class else "Cancel these classes?", summary) }}
{% if has_ended %}
{{ ui.empty_state("clock", "This class has ended", "It can no longer be cancelled. Its bookings can, one by one.") }}
{% else %}
{% call forms.form(form, class="card narrow") %}
  {% if is_owner and scope_labels | length > 1 %}
  <nav class="options scope-links" aria-label="Classes to cancel">
    {% for value, label in scope_labels.items() %}
    <a class="option" href="{{ build_current_url(scope=value) }}" {% if value == scope %}aria-current="true"{% endif %}>
      {{ icon("circle-dot" if value == scope else "circle") }} {{ label }}
    </a>
    {% endfor %}
  </nav>
  {% endif %}
  {% if impact %}{{ schedule.stale_confirmation_notice(form) }}{% endif %}
  {{ schedule.impact_summary(shown_impact, true) }}
  {{ schedule.affected_classes(shown_impact) }}
  <p>
    {% if not is_one_class %}No further {{ "class is added on this weekday" if scope == "weekday" else "class is added to the series" }}.{% endif %}
    The trainer gets a push. A cancellation cannot be undone.
  </p>
  <div class="actions form-actions">
    {{ schedule.confirm_button("Cancel class" if is_one_class else "Cancel classes", shown_impact, "danger") }}
    {{ ui.link_button("Go back", summary.url, variant="secondary") }}
  </div>
{% endcall %}
{% endif %}
{% endblock %}
