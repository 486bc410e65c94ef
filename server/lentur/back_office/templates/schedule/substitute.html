{% extends "schedule/base.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "schedule/macros.html" as schedule with context %}
{% block title %}Assign a substitute{% endblock %}

{% block content %}
{{ schedule.class_header("Assign a substitute", summary) }}
{% if impact %}
{% call schedule.confirmation(form, impact, "Confirm substitute") %}
  {{ schedule.change_list([("Trainer", summary.trainer_name, trainer_names[form.trainer_id.data])]) }}
{% endcall %}
{% elif trainer_names %}
{% call forms.form(form, class="card narrow") %}
  <p>The substitute teaches this class only, and gets its roster. Both trainers get a push.</p>
  {{ forms.field(form.trainer_id) }}
  {{ forms.buttons("Assign substitute", summary.url) }}
{% endcall %}
{% else %}
{% call ui.empty_state("users", "No other trainer", "A substitute must be a trainer of " ~ studio.name ~ ". An owner can add one, or let a trainer of another studio teach here.") %}
  {% if is_owner %}{{ ui.link_button("Open Trainers", "/admin/trainers") }}{% endif %}
{% endcall %}
{% endif %}
{% endblock %}
