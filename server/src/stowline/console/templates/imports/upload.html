{% extends "page.html" %}
{% block title %}Imports{% endblock %}
{% block subtitle %}Add and update records from a spreadsheet. You see a preview before anything changes.{% endblock %}
{% block content %}
<nav class="tabs" aria-label="What to import">
  {% for item in kinds %}
  <a href="/console/imports?kind={{ item }}" {% if item == kind %}aria-current="page"{% endif %}>{{ item | label }}</a>
  {% endfor %}
</nav>
{% if importer.needs_site and not sites %}
<section class="card">
  {{ display.empty("site", "Sites come first", (kind | label) ~ " belong to a site.", "/console/imports?kind=sites", "Import sites") }}
</section>
{% else %}
<div class="columns">
  <form class="card stack" method="post" action="/console/imports/{{ kind }}" enctype="multipart/form-data">
    {{ fields.csrf() }}
    {{ fields.file("File", ".csv,.tsv,.txt,.xlsx", 100, "CSV or Excel (.xlsx), up to 500,000 rows and 100 MB.", required=true) }}
    {% if importer.needs_site %}
    {{ fields.select("site_code", "Site", sites.values() | options("code"), "Choose a site" if sites | length > 1 else none, required=true) }}
    {% endif %}
    {% if kind != "users" %}
    {{ fields.select("decimal_separator", "Decimal separator", [("point", "Point: 1,234.50"), ("comma", "Comma: 1.234,50")], "As the file shows",
      hint="Needed only if the preview finds a number with two readings, such as 1,234.") }}
    {% endif %}
    {% if kind == "products" %}
    {{ fields.choice("checkbox", "should_remove_missing", "true", "Remove products that the file lacks", "Only those of the suppliers that it names. Past orders keep them.") }}
    {% elif kind == "storage-units" %}
    {{ fields.choice("checkbox", "should_remove_missing", "true", "Remove units that the file lacks", "For a file that lists every unit of the site.") }}
    {% endif %}
    <div class="actions"><button class="button primary">Preview import</button></div>
  </form>
  <section class="card stack">
    <h2>Columns</h2>
    {% for heading, is_optional in [("Required", false), ("Optional", true)] %}
    <div>
      <p class="overline">{{ heading }}</p>
      <p class="tags">{% for column in importer.columns if column.is_optional == is_optional %}<code>{{ column.name }}</code>{% endfor %}</p>
    </div>
    {% endfor %}
    <p class="secondary">
      Any order and letter case.
      {% if kind == "products" %}Usual headings such as MPN, Mfr and Price work too, and other columns become specs.{% endif %}
      {% if kind == "users" %}Separate site codes with spaces. A role is member, helpdesk or admin.{% endif %}
      {% if kind == "storage-units" %}A kind is bin, drawer or vending.{% endif %}
    </p>
    <a class="button" href="/console/imports/{{ kind }}/template">{{ icon("download") }} Download the template</a>
  </section>
</div>
{% endif %}
{% endblock %}
