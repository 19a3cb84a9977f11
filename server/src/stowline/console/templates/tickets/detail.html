{% extends "page.html" %}
{% block title %}{{ ticket.subject }}{% endblock %}
{% block back %}{{ back("/console/tickets", "Tickets") }}{% endblock %}
{% block status %}{{ display.status(ticket.status) }}{% endblock %}
{% block subtitle %}{{ ticket.created_by_name }} · {{ ticket.site_name }}{% endblock %}
{% block actions %}
{% if ticket.status != "closed" %}{{ fields.action("/console/tickets/" ~ ticket.id ~ "/close", "Close ticket") }}{% endif %}
{% endblock %}

{% macro related(label, section, identifier, number) %}
{% if identifier %}
<dt>{{ label }}</dt>
<dd>{% if actor.role == "admin" %}<a href="/console/{{ section }}/{{ identifier }}">{{ number }}</a>{% else %}{{ number }}{% endif %}</dd>
{% endif %}
{% endmacro %}

{% block content %}
<div class="columns">
  <div class="stack">
    <ol class="card thread" aria-label="Messages">
      {% for message in ticket.messages %}
      <li class="{{ 'is-reply' if message.author_role == 'helpdesk' }}">
        <p class="secondary"><strong>{{ message.author_name }}</strong> · {{ display.timestamp(message.sent_at) }}</p>
        {% if message.body %}<p class="bubble user-text">{{ message.body }}</p>{% endif %}
        {{ display.photos(message.image_keys) }}
      </li>
      {% endfor %}
    </ol>
    <form class="card stack" method="post" action="/console/tickets/{{ ticket.id }}/messages" enctype="multipart/form-data">
      {{ fields.csrf() }}
      <input type="hidden" name="client_request_id" value="{{ client_request_id }}">
      {{ fields.textarea("body", "Reply", rows=4) }}
      {{ fields.file("Photos (optional)", "image/jpeg,image/png,image/heic", 10, "Up to 5 photos of 10 MB each.", multiple=true) }}
      <div class="actions"><button class="button primary">Send reply</button></div>
    </form>
  </div>
  <section class="card stack">
    <h2>Details</h2>
    <dl class="facts">
      <dt>Category</dt><dd>{{ ticket.category | label }}</dd>
      <dt>Opened</dt><dd>{{ display.timestamp(ticket.created_at) }}</dd>
      {{ related("Order", "orders", ticket.order_id, ticket.order_number) }}
      {{ related("Shipment", "shipments", ticket.shipment_id, ticket.shipment_number) }}
      {{ related("Invoice", "invoices", ticket.invoice_id, ticket.invoice_number) }}
    </dl>
  </section>
</div>
{% endblock %}
