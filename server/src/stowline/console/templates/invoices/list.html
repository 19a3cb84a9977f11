{% extends "page.html" %}
{% block title %}Invoices{% endblock %}
{% block subtitle %}Post an invoice from its order to compare it with what was received.{% endblock %}
{% block actions %}<a class="button primary" href="/console/invoices/new">{{ icon("plus") }} Post an invoice</a>{% endblock %}
{% block content %}
{{ lists.toolbar("Invoice, order or supplier") }}
<section class="card flush">
  {% if invoices.items %}
  {% call display.table("Invoices") %}
  <thead><tr>
    <th>Invoice</th><th class="wide-only">Site</th><th class="wide-only">Date</th><th class="wide-only">Status</th><th class="numeric">Total</th>
  </tr></thead>
  <tbody>
    {% for invoice in invoices.items %}
    <tr>
      <td>
        <a class="row-link" href="/console/invoices/{{ invoice.id }}">{{ invoice.number }}</a>
        <span class="secondary">{{ invoice.supplier_name }}</span>
        <span class="narrow-only">{{ display.status(invoice.status) }}</span>
      </td>
      <td class="wide-only">{{ invoice.site_name }} <span class="secondary">{{ invoice.order_number or "No order" }}</span></td>
      <td class="wide-only">{{ invoice.date | day }} {% if invoice.due_date %}<span class="secondary">Due {{ invoice.due_date | day }}</span>{% endif %}</td>
      <td class="wide-only">
        {{ display.status(invoice.status) }}
        {% if invoice.flagged_line_count %}{{ display.chip(display.plural(invoice.flagged_line_count, "difference"), "danger", "alert") }}{% endif %}
      </td>
      <td class="numeric"><strong>{{ invoice.total | money(invoice.currency) }}</strong></td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("invoice", view.empty_title, "The invoices that you post here reach the site's team in the app.") }}
  {% endif %}
</section>
{{ lists.cursor_pager(invoices) }}
{% endblock %}
