{% extends "page.html" %}
{% set report = outcome.report %}
{% set change_count = report.added_count + report.changed_count + report.removed_count %}
{% block title %}{{ "Import finished" if report.is_applied else "Import preview" }}{% endblock %}
{% block back %}{{ back("/console/imports?kind=" ~ kind, "Imports") }}{% endblock %}
{% block subtitle %}
{{ kind | label }}{% if form.get_text("site_code") %} for {{ form.get_text("site_code") }}{% endif %} · {{ file_name }}
{% endblock %}
{% block actions %}
<a class="button" href="/console/imports?kind={{ kind }}">Choose another file</a>
{% if change_count and not report.wrong_count and not report.is_applied %}
<form method="post" action="/console/imports/{{ kind }}/{{ upload.id }}">
  {{ fields.csrf() }}
  {% for name in ["site_code", "decimal_separator", "should_remove_missing"] %}{{ fields.hidden(name) }}{% endfor %}
  <input type="hidden" name="file_name" value="{{ file_name }}">
  <button class="button primary">Apply {{ display.plural(change_count, "change") }}</button>
</form>
{% endif %}
{% endblock %}
{% block content %}
{% if report.is_applied %}
{% call display.banner("success", "check") %}The file was imported.{% endcall %}
{% elif report.wrong_count %}
{% call display.banner("danger", "alert", "alert") %}Nothing was imported. Fix the rows below, then choose the file again.{% endcall %}
{% elif change_count %}
{% call display.banner("info", "clock") %}Every row is valid. Nothing changes until you apply it.{% endcall %}
{% else %}
{% call display.banner("success", "check") %}Stowline already has everything in this file.{% endcall %}
{% endif %}
<dl class="statistics">
  {% for label, count, tone in [
    ("Added", report.added_count, "success"), ("Changed", report.changed_count, "info"),
    ("Unchanged", report.unchanged_count, "neutral"), ("Removed", report.removed_count, "warning"),
    ("Wrong", report.wrong_count, "danger")] %}
  <div class="card"><dt class="overline">{{ label }}</dt><dd class="figure {{ 'text-' ~ tone if count else 'text-muted' }}">{{ count | number }}</dd></div>
  {% endfor %}
</dl>
{% if outcome.first_problems %}
<section class="card flush">
  <div class="card-header">
    <div>
      <h2>Wrong rows</h2>
      {% if outcome.problem_count > outcome.first_problems | length %}
      <p class="secondary">The first {{ outcome.first_problems | length }} of {{ outcome.problem_count | number }} problems.</p>
      {% endif %}
    </div>
    <a class="button" href="/console/imports/{{ upload.id }}/problems">{{ icon("download") }} Download all</a>
  </div>
  {% call display.table("Wrong rows") %}
  <thead><tr><th>Row</th><th class="main-column">Problem</th></tr></thead>
  <tbody>
    {% for problem in outcome.first_problems %}
    <tr>
      <td><strong>{{ problem.row_number }}</strong></td>
      <td>
        {% if problem.column %}<p class="cell-reference"><code>{{ problem.column }}</code> <strong>{{ problem.value }}</strong></p>{% endif %}
        {{ problem.cause }}
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
</section>
{% endif %}
<section class="card stack">
  <h2>How the file was read</h2>
  <ul class="notes">
    <li>Read as {{ report.source_description }}.</li>
    {% for heading, name in report.renamed_headings.items() %}<li>“{{ heading }}” is <code>{{ name }}</code>.</li>{% endfor %}
    {% if report.other_headings %}
    <li>{{ "Kept as specs" if kind == "products" else "Ignored columns" }}: {{ report.other_headings | join(", ") }}.</li>
    {% endif %}
  </ul>
</section>
{% endblock %}
