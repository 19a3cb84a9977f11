{% extends "page.html" %}
{% block title %}Invoice {{ invoice.number }}{% endblock %}
{% block back %}{{ back("/console/invoices", "Invoices") }}{% endblock %}
{% block status %}{{ display.status(invoice.status) }}{% endblock %}
{% block subtitle %}{{ invoice.supplier_name }} · {{ invoice.site_name }}{% endblock %}
{% block actions %}
<a class="button" href="/console/invoices/{{ invoice.id }}/pdf">{{ icon("download") }} Download PDF</a>
{% endblock %}
{% block content %}
<div class="columns">
  <section class="card flush">
    {% call display.table("Lines") %}
    <thead><tr><th>Description</th><th class="numeric">Quantity</th><th class="numeric">Amount</th></tr></thead>
    <tbody>
      {% for line in invoice.lines %}
      {% set comparison = line.comparison %}
      <tr>
        <td>
          <strong>{{ line.description }}</strong>
          {% if comparison and comparison.quantity_difference > 0 %}
          <span class="secondary text-danger">{{ comparison.billed_quantity | number }} billed in all, {{ comparison.received_quantity | number }} received</span>
          {% endif %}
          {% if comparison and comparison.price_difference %}
          <span class="secondary text-danger">Ordered at {{ comparison.ordered_unit_price | money(invoice.currency) }} each</span>
          {% endif %}
          {% if comparison and not comparison.is_flagged %}<span class="secondary">Matches the order and its receipts</span>{% endif %}
        </td>
        <td class="numeric">{{ line.quantity | number }}</td>
        <td class="numeric">
          <strong>{{ line.amount | money(invoice.currency) }}</strong>
          <span class="secondary">{{ line.unit_price | money(invoice.currency) }} each</span>
        </td>
      </tr>
      {% endfor %}
    </tbody>
    {% endcall %}
  </section>
  <div class="stack">
    <section class="card stack">
      <h2>Amount</h2>
      <dl class="facts">
        <dt>Subtotal</dt><dd>{{ invoice.subtotal | money(invoice.currency) }}</dd>
        {% for charge in invoice.charges %}<dt>{{ charge.label }}</dt><dd>{{ charge.amount | money(invoice.currency) }}</dd>{% endfor %}
        <dt class="total">Total</dt><dd class="total">{{ invoice.total | money(invoice.currency) }}</dd>
      </dl>
      {% if invoice.status == "open" %}
      <details class="disclosure">
        <summary>Mark as paid…</summary>
        <div class="stack">
          <p class="secondary">The site's team is notified. This cannot be undone.</p>
          {{ fields.action("/console/invoices/" ~ invoice.id ~ "/pay", "Mark as paid", "primary") }}
        </div>
      </details>
      {% endif %}
    </section>
    <section class="card stack">
      <h2>Details</h2>
      <dl class="facts">
        {% if invoice.order_id %}<dt>Order</dt><dd><a href="/console/orders/{{ invoice.order_id }}">{{ invoice.order_number }}</a></dd>{% endif %}
        <dt>Date</dt><dd>{{ invoice.date | day }}</dd>
        {% if invoice.due_date %}<dt>Due</dt><dd>{{ invoice.due_date | day }}</dd>{% endif %}
        {% if invoice.paid_at %}<dt>Paid</dt><dd>{{ display.timestamp(invoice.paid_at) }}</dd>{% endif %}
      </dl>
    </section>
  </div>
</div>
{% endblock %}
