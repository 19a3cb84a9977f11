{% extends "page.html" %}
{% block title %}Shipment {{ shipment.number }}{% endblock %}
{% block back %}{{ back("/console/shipments", "Shipments") }}{% endblock %}
{% block status %}{{ display.status(shipment.status) }}{% endblock %}
{% block subtitle %}{{ shipment.supplier_name }} to {{ site.name }}{% endblock %}
{% block actions %}
{% if can_arrive %}{{ fields.action("/console/shipments/" ~ shipment.id ~ "/arrive", "Mark as arrived", "primary") }}{% endif %}
{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card flush">
      {% call display.table("Contents") %}
      <thead><tr><th>Part</th><th class="numeric">Expected</th><th class="numeric">Received</th></tr></thead>
      <tbody>
        {% for line in shipment.lines %}
        <tr>
          <td>{{ display.part(line) }}</td>
          <td class="numeric">{{ line.expected_qty | number }}</td>
          <td class="numeric">
            <strong>{{ line.received_qty | number }}</strong>
            {% if line.damaged_quantity %}<span class="secondary text-danger">{{ line.damaged_quantity | number }} damaged</span>{% endif %}
            {% if line.is_closed_short %}<span class="secondary">Closed short</span>{% endif %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
      {% endcall %}
    </section>
    <section class="card stack">
      <h2>Receipts</h2>
      {% if shipment.receipts %}
      <ol class="timeline">
        {% for receipt in shipment.receipts %}
        <li>
          <strong>{{ receipt.created_by_name }}</strong>
          <span class="secondary">{{ display.timestamp(receipt.received_at) }}{% if receipt.reversed_at %} · Undone by {{ receipt.reversed_by_name }}{% endif %}</span>
          {% for line in receipt.lines %}
          <p>{{ line.quantity | number }} × {{ lines_by_id[line.shipment_line_id].part_number }}{% if line.damaged_quantity %}, and {{ line.damaged_quantity | number }} damaged{% endif %}</p>
          {% if line.note %}<p class="user-text secondary">{{ line.note }}</p>{% endif %}
          {{ display.photos(line.image_keys) }}
          {% endfor %}
        </li>
        {% endfor %}
      </ol>
      {% else %}
      <p class="secondary">Nothing is counted yet. The site's team receives it in the app.</p>
      {% endif %}
    </section>
  </div>
  <section class="card stack">
    <h2>Details</h2>
    <dl class="facts">
      <dt>Order</dt><dd><a href="/console/orders/{{ shipment.order_id }}">{{ shipment.order_number }}</a></dd>
      <dt>Carrier</dt><dd>{{ shipment.carrier }}</dd>
      <dt>Tracking</dt><dd>{{ shipment.tracking_number }}</dd>
      {% if shipment.sscc %}<dt>SSCC</dt><dd>{{ shipment.sscc }}</dd>{% endif %}
      <dt>Expected</dt><dd>{{ shipment.eta | day }}</dd>
      {% if shipment.arrived_at %}<dt>Arrived</dt><dd>{{ display.timestamp(shipment.arrived_at) }}</dd>{% endif %}
    </dl>
  </section>
</div>
{% endblock %}
