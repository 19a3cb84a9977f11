{% extends "page.html" %}
{% block title %}Record a shipment{% endblock %}
{% block back %}{{ back("/console/orders/" ~ order.id, "Order " ~ order.number) }}{% endblock %}
{% block subtitle %}{% if lines %}From {{ lines[0].supplier_name }}. Enter 0 for a part that ships later.{% endif %}{% endblock %}
{% block content %}
{% if lines %}
<form class="columns" method="post">
  <section class="card flush">
    {{ fields.csrf() }}
    <input type="hidden" name="client_request_id" value="{{ client_request_id }}">
    {% call display.table("Contents") %}
    <thead><tr><th>Part</th><th class="numeric">Left</th><th class="numeric">Shipping</th></tr></thead>
    <tbody>
      {% for line in lines %}
      {% set prefix, remainder = "lines." ~ line.id ~ ".", line.quantity - line.shipped_quantity %}
      <tr>
        <td>{{ display.part(line) }}</td>
        <td class="numeric">{{ remainder | number }}</td>
        <td class="input-cell">
          <input type="hidden" name="{{ prefix }}product_id" value="{{ line.product_id }}">
          {{ fields.input(prefix ~ "expected_qty", "Quantity of " ~ line.part_number, value=remainder, is_label_hidden=true, type="number", min=0, max=remainder) }}
        </td>
      </tr>
      {% endfor %}
    </tbody>
    {% endcall %}
    {% if "lines" in form.errors %}<div class="card-footer">{{ fields.error("lines") }}</div>{% endif %}
  </section>
  <section class="card stack">
    <h2>Delivery</h2>
    {{ fields.input("carrier", "Carrier", list="carriers", required="") }}
    <datalist id="carriers">{% for carrier in ["DHL", "FedEx", "UPS", "USPS"] %}<option value="{{ carrier }}">{% endfor %}</datalist>
    {{ fields.input("tracking_number", "Tracking number", autocomplete="off", required="") }}
    {{ fields.input("eta", "Expected on", type="date", required="") }}
    {{ fields.input("sscc", "SSCC (optional)", hint="The 18 digits on a pallet label.", inputmode="numeric", autocomplete="off") }}
    <button class="button primary">Record shipment</button>
  </section>
</form>
{% else %}
<section class="card">
  {{ display.empty("truck", "Nothing left to ship", "This supplier has no open lines in the order.", "/console/orders/" ~ order.id, "Back to the order") }}
</section>
{% endif %}
{% endblock %}
