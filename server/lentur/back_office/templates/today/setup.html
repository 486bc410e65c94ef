{% import "macros/ui.html" as ui with context %}
{# Each step is: is done, can be started, title, explanation, button label, path. #}
{% set steps = [
  (setup.has_studio, true, "Add a studio", "Its address, phone and timezone.", "Add studio", "/admin/studios/new"),
  (setup.has_service, setup.has_studio, "Add services", "Optional extras, such as a mat or a towel.", "Add service", "/admin/services"),
  (setup.has_trainer, setup.has_studio, "Invite a trainer", "They choose a password and sign in to the app.", "Invite trainer", "/admin/trainers/new"),
  (setup.has_class, setup.has_studio and setup.has_trainer, "Schedule a class", "Once or every week. Clients can book it straight away.", "Add class", "/admin/schedule/classes/new"),
] %}

<section class="card">
  <div>
    <h2>Welcome to Lentur</h2>
    <p class="muted">Four steps take you to a bookable timetable.</p>
  </div>
  <ol class="task-list">
    {% for is_done, can_start, title, explanation, label, path in steps %}
    <li>
      <span class="task-marker {{ 'done' if is_done else '' }}">{{ icon("check") if is_done else loop.index }}</span>
      <div><strong>{{ title }}</strong><p class="caption">{{ explanation }}</p></div>
      {% if is_done %}{{ ui.tag("Done", "success") }}{% elif can_start %}{{ ui.link_button(label, path, variant="small") }}{% endif %}
    </li>
    {% endfor %}
  </ol>
</section>
