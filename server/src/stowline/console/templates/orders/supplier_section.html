{% set supplier, message = section.supplier, section.latest_message %}
<section class="card flush">
  <div class="card-header">
    <div>
      <h2>{{ supplier.name }}</h2>
      <p class="secondary">
        {% set subject = "Cancellation" if message and message.kind == "cancellation" else "Order" %}
        {% if message and message.sent_at %}
        {{ subject }} emailed to {{ message.sent_to }}, {{ display.timestamp(message.sent_at) }}
        {% elif not supplier.order_email %}
        No order email. <a href="/console/suppliers/{{ supplier.id }}">Add one</a>
        {% elif message and message.attempt_count %}
        <span class="text-danger">Could not email {{ supplier.order_email }}. Next attempt: {{ display.timestamp(message.next_attempt_at) }}</span>
        {% elif message %}
        {{ subject }} is being emailed to {{ supplier.order_email }}
        {% elif can_approve %}
        Approval emails these lines to {{ supplier.order_email }}
        {% else %}
        Not emailed
        {% endif %}
      </p>
    </div>
    <div class="actions">
      {% if can_bill %}
      <a class="button" href="/console/invoices/new?order_id={{ order.id }}&amp;supplier_id={{ supplier.id }}">Post invoice</a>
      {% endif %}
      {% if section.has_remainder %}
      <a class="button primary" href="/console/orders/{{ order.id }}/ship/{{ supplier.id }}">Record shipment</a>
      {% endif %}
    </div>
  </div>
  {% call display.table("Lines from " ~ supplier.name) %}
  <thead><tr>
    <th class="main-column">Part</th><th class="numeric wide-only">Ordered</th>
    {% if order.shipments %}<th class="numeric wide-only">Shipped</th><th class="numeric wide-only">Received</th>{% endif %}
    <th class="numeric amount-column">Amount</th>
  </tr></thead>
  <tbody>
    {% for line in section.lines %}
    <tr>
      <td>{{ display.part(line) }}</td>
      <td class="numeric wide-only">{{ line.quantity | number }}</td>
      {% if order.shipments %}
      <td class="numeric wide-only">{{ line.shipped_quantity | number }}</td>
      <td class="numeric wide-only">{{ line.received_quantity | number }}</td>
      {% endif %}
      <td class="numeric">
        <strong>{{ line.amount | money(order.currency) }}</strong>
        <span class="secondary">{{ line.quantity | number }} × {{ line.unit_price | money(order.currency) }}</span>
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
</section>
