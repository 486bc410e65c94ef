{% import "macros/ui.html" as ui with context %}

{% macro status_tag(account) %}
{% if not account.active %}{{ ui.tag("Disabled") }}
{% elif account.password_hash is none %}{{ ui.tag("Invited", "warning") }}
{% else %}{{ ui.tag("Active", "success") }}
{% endif %}
{% endmacro %}

{# The body of the call is the row's second cell. #}
{% macro account_row(account, list_path) %}
<tr {% if not account.active %}class="inactive"{% endif %}>
  <td>
    <a class="row-link" href="{{ list_path }}/{{ account.id }}">{{ account.name }}{{ " (you)" if account.id == admin.id else "" }}</a>
    <span class="caption">{{ account.email }}</span>
  </td>
  {{ caller() }}
  <td data-label="Status">{{ status_tag(account) }}</td>
</tr>
{% endmacro %}
