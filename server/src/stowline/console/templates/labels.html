{% extends "page.html" %}
{% block title %}Bin labels{% endblock %}
{% block subtitle %}Print at 100% on Avery 5160 (Letter) or L7159 (A4) sheets.{% endblock %}
{% block content %}
{% for site in sites.values() if site.id in areas | map(attribute="site_id") %}
<section class="card flush">
  <div class="card-header"><h2>{{ site.name }}</h2></div>
  {% call display.table("Labels of " ~ site.name) %}
  <thead><tr><th>Area</th><th class="numeric">Labels</th><th class="numeric download-cell">Download</th></tr></thead>
  <tbody>
    {% for area in areas if area.site_id == site.id %}
    {% set name = area.module or area.building or "Whole site" %}
    {% set filters = {"building": area.building, "module": area.module} | items | selectattr(1) | list %}
    <tr>
      <td>{% if area.module %}<span class="indented">{{ name }}</span>{% else %}<strong>{{ name }}</strong>{% endif %}</td>
      <td class="numeric">{{ area.unit_count | number }}</td>
      <td class="numeric download-cell">
        {% if area.unit_count > maximum_label_count %}
        <span class="secondary">Too many for one file</span>
        {% else %}
        {% for paper, paper_name in [("letter", "Letter"), ("a4", "A4")] %}
        <a class="button plain" href="/console/labels/{{ site.id }}?{{ (filters + [('paper', paper)]) | urlencode }}"
          aria-label="{{ paper_name }} labels for {{ name }}">{{ paper_name }}</a>
        {% endfor %}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
</section>
{% else %}
<section class="card">
  {{ display.empty("barcode", "No storage units yet", "Import your bins, drawers and vending slots, then print a label for each.", "/console/imports?kind=storage-units", "Import storage units") }}
</section>
{% endfor %}
{% endblock %}
