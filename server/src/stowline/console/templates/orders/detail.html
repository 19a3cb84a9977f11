{% extends "page.html" %}
{% block title %}Order {{ order.number }}{% endblock %}
{% block back %}{{ back("/console/orders", "Orders") }}{% endblock %}
{% block status %}{{ display.status(order.status) }}{% endblock %}
{% block subtitle %}{{ site.name }} · {{ order.created_by_name }} · {{ display.timestamp(order.created_at) }}{% endblock %}

{% macro closure(action, label, consequence) %}
<details class="confirmation" {{ "open" if "reason" in form.errors }}>
  <summary>{{ label }}…</summary>
  <form class="stack" method="post" action="/console/orders/{{ order.id }}/{{ action }}">
    {{ fields.csrf() }}
    <p class="secondary">{{ consequence }}</p>
    {{ fields.textarea("reason", "Reason (optional)", hint="The buyer sees this.", rows=2) }}
    <button class="button danger">{{ label }}</button>
  </form>
</details>
{% endmacro %}

{% block content %}
{% if can_approve and order.total > site.blanket_po_remaining %}
{% call display.banner("warning", "alert") %}
This order is {{ (order.total - site.blanket_po_remaining) | money(order.currency) }} more than what is left on the blanket PO. Approving it takes the balance below zero.
{% endcall %}
{% endif %}
<div class="columns">
  <div class="stack">
    {% for section in sections %}{% include "orders/supplier_section.html" %}{% endfor %}
    {% if order.shipments %}
    <section class="card flush">
      <div class="card-header"><h2>Shipments</h2></div>
      {% call display.table("Shipments") %}
      <thead><tr><th>Shipment</th><th class="wide-only">Tracking</th><th class="wide-only">Expected</th><th>Status</th></tr></thead>
      <tbody>
        {% for shipment in order.shipments %}
        <tr>
          <td><a class="row-link" href="/console/shipments/{{ shipment.id }}">{{ shipment.number }}</a> <span class="secondary">{{ shipment.supplier_name }}</span></td>
          <td class="wide-only">{{ shipment.carrier }} <span class="secondary">{{ shipment.tracking_number }}</span></td>
          <td class="wide-only">{{ shipment.eta | day }}</td>
          <td>{{ display.status(shipment.status) }}</td>
        </tr>
        {% endfor %}
      </tbody>
      {% endcall %}
    </section>
    {% endif %}
    <section class="card stack">
      <h2>History</h2>
      <ol class="timeline">
        {% for event in order.events %}
        <li>
          <strong>{{ "Submitted" if event.status == "pending" else get_status(event.status).label }}</strong>
          <span class="secondary">{{ event.created_by_name }} · {{ display.timestamp(event.created_at) }}</span>
          {% if event.reason and event.status != "failed" %}<p class="user-text">{{ event.reason }}</p>{% endif %}
        </li>
        {% endfor %}
      </ol>
    </section>
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>Cost</h2>
      <dl class="facts">
        <dt>Subtotal</dt><dd>{{ order.subtotal | money(order.currency) }}</dd>
        <dt>Tax</dt><dd>{{ order.tax | money(order.currency) }}</dd>
        <dt>Freight</dt><dd>{{ order.freight | money(order.currency) }}</dd>
        <dt class="total">Total</dt><dd class="total">{{ order.total | money(order.currency) }}</dd>
      </dl>
      {% if can_approve %}
      <form class="stack" method="post" action="/console/orders/{{ order.id }}/approve">
        {{ fields.csrf() }}
        <details class="disclosure" {{ "open" if "tax" in form.errors or "freight" in form.errors }}>
          <summary>Correct tax or freight</summary>
          <div class="field-row">
            {{ fields.amount("tax", "Tax", value=order.tax, min=0) }}
            {{ fields.amount("freight", "Freight", value=order.freight, min=0) }}
          </div>
        </details>
        <button class="button primary">{{ icon("check") }} Approve order</button>
      </form>
      {% endif %}
      {% if can_cancel %}
      {{ closure("cancel", "Cancel order", "Suppliers that have the order are told, and anything deducted returns to the blanket PO. This cannot be undone.") }}
      {% elif can_close %}
      {{ closure("close", "Close the remainder", "The site stops waiting for what has not shipped. This cannot be undone.") }}
      {% elif order.is_remainder_closed %}
      <p class="secondary">The remainder is closed. Nothing more will ship.</p>
      {% endif %}
    </section>
    <section class="card stack">
      <h2>Blanket PO</h2>
      <div>{{ display.balance(site) }}</div>
      {% if can_approve %}
      <dl class="facts"><dt>After approval</dt><dd>{{ (site.blanket_po_remaining - order.total) | money(site.currency) }}</dd></dl>
      {% endif %}
    </section>
    <section class="card stack">
      <h2>Ship to</h2>
      <p class="user-text">{{ order.ship_to_address }}</p>
    </section>
  </div>
</div>
{% endblock %}
