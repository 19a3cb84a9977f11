{% extends "page.html" %}
{% block title %}Post an invoice{% endblock %}
{% block back %}
{{ back("/console/orders/" ~ order.id, "Order " ~ order.number) if order else back("/console/invoices", "Invoices") }}
{% endblock %}
{% block subtitle %}
{% if order %}
The lines come from the order, in {{ order.currency }}. Change them to match the invoice, and enter 0 for a line that it lacks.
{% else %}
This invoice will have no order. To compare one with its receipts, <a href="/console/orders?view=all">post it from the order</a>.
{% endif %}
{% endblock %}

{# Empty rows follow the filled ones, and are ignored if they stay empty. #}
{% set EMPTY_ROW_COUNT = 1 if order else 3 %}
{% set added_row_count = 0 if form.errors else EMPTY_ROW_COUNT %}

{% block content %}
<form class="columns" method="post" enctype="multipart/form-data">
  <div class="stack">
    <section class="card flush">
      {% call display.table("Lines") %}
      <thead><tr><th>Description</th><th class="numeric">Qty</th><th class="numeric">Price</th></tr></thead>
      <tbody id="lines">
        {% for index in range(form.list_row_prefixes("lines") | length + added_row_count) %}
        {% set prefix = "lines." ~ index ~ "." %}
        <tr>
          <td class="text-input-cell">
            {{ fields.hidden(prefix ~ "order_line_id") }}
            {{ fields.input(prefix ~ "description", "Description, line " ~ loop.index, is_label_hidden=true) }}
          </td>
          <td class="input-cell">{{ fields.input(prefix ~ "quantity", "Quantity, line " ~ loop.index, is_label_hidden=true, type="number", min=0) }}</td>
          <td class="input-cell">{{ fields.amount(prefix ~ "unit_price", "Unit price, line " ~ loop.index, is_label_hidden=true, min=0) }}</td>
        </tr>
        {% endfor %}
      </tbody>
      {% endcall %}
      <div class="card-footer">
        {{ fields.error("lines") }}
        <button class="button plain" type="button" data-add-row="lines">{{ icon("plus") }} Add a line</button>
      </div>
    </section>
    <section class="card flush">
      {% call display.table("Charges") %}
      <thead><tr><th>Charge, or a discount below zero</th><th class="numeric">Amount</th></tr></thead>
      <tbody id="charges">
        {% for index in range(form.list_row_prefixes("charges") | length + [added_row_count, 1] | min) %}
        <tr>
          <td class="text-input-cell">{{ fields.input("charges." ~ index ~ ".label", "Name, charge " ~ loop.index, is_label_hidden=true) }}</td>
          <td class="input-cell">{{ fields.amount("charges." ~ index ~ ".amount", "Amount, charge " ~ loop.index, is_label_hidden=true) }}</td>
        </tr>
        {% endfor %}
      </tbody>
      {% endcall %}
      <div class="card-footer">
        {{ fields.error("charges") }}
        <button class="button plain" type="button" data-add-row="charges">{{ icon("plus") }} Add a charge</button>
      </div>
    </section>
  </div>
  <section class="card stack">
    {{ fields.csrf() }}
    {% if order %}
    <h2>{% for supplier in suppliers if supplier.id | string == form.get_text("supplier_id") %}{{ supplier.name }}{% endfor %}</h2>
    {{ fields.hidden("order_id") }} {{ fields.hidden("site_id") }} {{ fields.hidden("supplier_id") }}
    {% else %}
    {{ fields.select("site_id", "Site", sites.values() | options("id"), "Choose a site", required=true) }}
    {{ fields.select("supplier_id", "Supplier", suppliers | options("id"), "Choose a supplier", required=true) }}
    {% endif %}
    {{ fields.input("number", "Invoice number", autocomplete="off", required="") }}
    {{ fields.input("date", "Invoice date", type="date", required="") }}
    {{ fields.input("due_date", "Due date (optional)", type="date") }}
    {{ fields.file("PDF", "application/pdf", 10, "Up to 10 MB.", required=true) }}
    <button class="button primary">Post invoice</button>
  </section>
</form>
{% endblock %}
