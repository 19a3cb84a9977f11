{% extends "page.html" %}
{% block title %}{{ supplier.name }}{% endblock %}
{% block back %}{{ back("/console/suppliers", "Suppliers") }}{% endblock %}
{% block content %}
<div class="columns">
  <form class="card stack" method="post">
    {{ fields.csrf() }}
    {{ fields.input("order_email", "Order email", value=supplier.order_email, type="email", autocomplete="off",
      hint="Orders approved from now on are sent here. Leave it empty to send them yourself.") }}
    <div class="actions"><button class="button primary">Save supplier</button></div>
  </form>
</div>
{% endblock %}
