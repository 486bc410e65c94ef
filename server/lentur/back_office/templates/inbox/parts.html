{# A client who has only chatted has no name. The suffix tells two of them apart. #}
{% macro client_name(contact, device_id) -%}
{{ contact.name if contact else "App client " ~ device_id[:4] | upper }}
{%- endmacro %}
