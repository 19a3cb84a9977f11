{% extends "page.html" %}
{% block title %}Exports{% endblock %}
{% block subtitle %}CSV files for your ERP or a spreadsheet.{% endblock %}
{% block content %}
<div class="columns">
  <form class="card stack" method="post" data-download>
    {{ fields.csrf() }}
    <fieldset>
      <legend>What to export</legend>
      {{ fields.choice("radio", "kind", "orders", "Orders", "A row for each line, by the day it was submitted") }}
      {{ fields.choice("radio", "kind", "receipts", "Receipts", "A row for each counted line, by the day it was recorded or undone") }}
    </fieldset>
    {{ fields.select("site_id", "Site", sites.values() | options("id"), "All sites") }}
    <div class="field-row">
      {{ fields.input("first_day", "First day (optional)", type="date", hint="Days are in UTC.") }}
      {{ fields.input("last_day", "Last day (optional)", type="date") }}
    </div>
    <div class="actions"><button class="button primary">{{ icon("download") }} Download CSV</button></div>
  </form>
</div>
{% endblock %}
