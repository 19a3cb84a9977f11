{% extends "page.html" %}
{% block title %}Suppliers{% endblock %}
{% block subtitle %}A supplier with an order email gets its own lines when you approve an order.{% endblock %}
{% block content %}
{{ lists.toolbar("Supplier name") }}
<section class="card flush">
  {% if suppliers.items %}
  {% call display.table("Suppliers") %}
  <thead><tr><th>Supplier</th><th>Order email</th></tr></thead>
  <tbody>
    {% for supplier in suppliers.items %}
    <tr>
      <td><a class="row-link" href="/console/suppliers/{{ supplier.id }}">{{ supplier.name }}</a></td>
      <td>{{ supplier.order_email or display.chip("Not set", "warning", "mail") }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("box", "No suppliers yet", "Suppliers are added when you import their products.", "/console/imports?kind=products", "Import products") }}
  {% endif %}
</section>
{{ lists.numbered_pager(suppliers) }}
{% endblock %}
