<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#111111">
    <meta name="csrf-token" content="{{ csrf_token }}">
    <title>{% block title %}{% endblock %} · Lentur</title>
    <link rel="icon" href="/admin/static/icon.svg">
    {% for name in ["base", "layout", "components", "tables", "forms"] %}
    <link rel="stylesheet" href="/admin/static/css/{{ name }}.css">
    {% endfor %}
    <script type="module" src="/admin/static/js/forms.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
