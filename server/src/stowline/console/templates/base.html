{% from "parts/icons.html" import icon %}
{% import "parts/display.html" as display %}
{% import "parts/fields.html" as fields with context %}
{% import "parts/lists.html" as lists with context %}
{% macro messages() %}
{% if form.errors %}
{% call display.banner("danger", "alert", "alert") %}
{{ form.errors.get("", "Nothing was saved. Check the marked fields.") }}
{% endcall %}
{% elif notice %}
{% call display.banner("success", "check") %}{{ notice.value }}{% endcall %}
{% endif %}
{% endmacro %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Stowline</title>
  <link rel="icon" href="/console/static/mark.svg">
  <link rel="stylesheet" href="/console/static/tokens.css">
  <link rel="stylesheet" href="/console/static/layout.css">
  <link rel="stylesheet" href="/console/static/components.css">
  <link rel="stylesheet" href="/console/static/forms.css">
  <script type="module" src="/console/static/console.js"></script>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
