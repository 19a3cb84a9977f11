{% extends "page.html" %}
{% block title %}{{ site.name if site else "Add a site" }}{% endblock %}
{% block back %}{{ back("/console/sites", "Sites") }}{% endblock %}
{% block content %}
<div class="columns">
  <form class="card stack" method="post" action="/console/sites/{{ site.id if site else 'new' }}">
    {{ fields.csrf() }}
    <h2>Location</h2>
    {{ fields.input("name", "Name", value=site and site.name, required="") }}
    <div class="field-row">
      {{ fields.input("code", "Code", value=site and site.code, hint="Used in order numbers and imports.", required="") }}
      {{ fields.input("city", "City", value=site and site.city, required="") }}
    </div>
    {{ fields.textarea("ship_to_address", "Ship-to address", value=site.ship_to_address if site else "", required=true) }}
    <h2>Purchasing</h2>
    <div class="field-row">
      {{ fields.input("blanket_po_number", "Blanket PO number", value=site and site.blanket_po_number, required="") }}
      {{ fields.input("currency", "Currency", value=site and site.currency, hint="Three letters, such as USD.", required="") }}
    </div>
    {% if not site %}{{ fields.amount("blanket_po_remaining", "Blanket PO balance", min=0, required="") }}{% endif %}
    <div class="field-row">
      {{ fields.amount("tax_rate", "Tax rate in percent", value=site and site.tax_rate, min=0, max=100) }}
      {{ fields.amount("freight_fee", "Freight per order", value=site and site.freight_fee, min=0) }}
    </div>
    <div class="actions"><button class="button primary">Save site</button></div>
  </form>
  {% if site %}
  <div class="stack">
    <form class="card stack" method="post" action="/console/sites/{{ site.id }}/balance">
      {{ fields.csrf() }}
      <h2>Blanket PO</h2>
      <div>{{ display.balance(site) }}</div>
      {{ fields.amount("blanket_po_remaining", "New balance", hint="Replaces the balance, as after a renewal.", min=0, required="") }}
      <button class="button">Set balance</button>
    </form>
    {% if history %}
    <section class="card stack">
      <h2>Latest changes</h2>
      <ol class="timeline">
        {% for entry, order_number, author_name in history %}
        <li>
          <div class="row"><strong>{{ entry.kind | label }}</strong> <span class="numeric">{{ "+" if entry.amount > 0 }}{{ entry.amount | money(site.currency) }}</span></div>
          <span class="secondary">
            {% if order_number %}<a href="/console/orders/{{ entry.order_id }}">{{ order_number }}</a>{% else %}{{ author_name or "Import" }}{% endif %}
            · {{ display.timestamp(entry.created_at) }}
          </span>
        </li>
        {% endfor %}
      </ol>
    </section>
    {% endif %}
  </div>
  {% endif %}
</div>
{% endblock %}
