{% extends "page.html" %}
{% block title %}Shipments{% endblock %}
{% block subtitle %}To record a shipment, open its order.{% endblock %}
{% block actions %}<a class="button" href="/console/orders?view=approved">Orders to ship</a>{% endblock %}
{% block content %}
{{ lists.toolbar("Shipment, order or tracking") }}
<section class="card flush">
  {% if shipments.items %}
  {% call display.table("Shipments") %}
  <thead><tr><th>Shipment</th><th class="wide-only">Site</th><th class="wide-only">Tracking</th><th class="wide-only">Expected</th><th>Status</th></tr></thead>
  <tbody>
    {% for shipment in shipments.items %}
    <tr>
      <td><a class="row-link" href="/console/shipments/{{ shipment.id }}">{{ shipment.number }}</a> <span class="secondary">{{ shipment.supplier_name }}</span></td>
      <td class="wide-only">{{ sites[shipment.site_id].name }}</td>
      <td class="wide-only">{{ shipment.carrier }} <span class="secondary">{{ shipment.tracking_number }}</span></td>
      <td class="wide-only">{{ shipment.eta | day }}</td>
      <td>{{ display.status(shipment.status) }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("truck", view.empty_title, "When a supplier confirms dispatch, record the shipment on the approved order.") }}
  {% endif %}
</section>
{{ lists.cursor_pager(shipments) }}
{% endblock %}
