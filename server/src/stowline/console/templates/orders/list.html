{% extends "page.html" %}
{% block title %}Orders{% endblock %}
{% block subtitle %}Approve what the sites ask for, then record what ships.{% endblock %}
{% block content %}
{% set is_approval_queue = view is sameas views.pending %}
{% if not sites %}
<section class="card">
  {{ display.empty("site", "Set up " ~ frame.organization_name, "Import your sites, then your users, products and storage units. Orders appear here when your team submits them in the app.", "/console/imports", "Import sites") }}
</section>
{% else %}
{{ lists.toolbar("Order number or part") }}
<section class="card flush">
  {% if orders.items %}
  {% call display.table("Orders") %}
  <thead><tr>
    <th>Order</th><th class="wide-only">Site</th><th class="wide-only">Submitted</th>
    {% if is_approval_queue %}<th class="numeric wide-only">PO balance</th>{% else %}<th class="wide-only">Status</th>{% endif %}
    <th class="numeric">Total</th>
  </tr></thead>
  <tbody>
    {% for order in orders.items %}
    {% set site = sites[order.site_id] %}
    <tr>
      <td>
        <a class="row-link" href="/console/orders/{{ order.id }}">{{ order.number }}</a>
        <span class="secondary clamp">{{ display.plural(order.line_count, "line") }} · {{ order.first_line_name or "" }}</span>
        <span class="narrow-only">{{ display.status(order.status) }}</span>
      </td>
      <td class="wide-only">{{ site.name }}</td>
      <td class="wide-only">{{ order.created_by_name }} <span class="secondary">{{ display.timestamp(order.created_at) }}</span></td>
      {% if is_approval_queue %}
      <td class="numeric wide-only">{{ site.blanket_po_remaining | money(site.currency) }}</td>
      {% else %}
      <td class="wide-only">{{ display.status(order.status) }}</td>
      {% endif %}
      <td class="numeric">
        <strong>{{ order.total | money(order.currency) }}</strong>
        {% if order.status == "pending" and order.total > site.blanket_po_remaining %}
        <span class="secondary text-danger">Over the balance</span>
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("order", view.empty_title, "Orders appear here when your team submits them in the app.") }}
  {% endif %}
</section>
{{ lists.cursor_pager(orders) }}
{% endif %}
{% endblock %}
