{% extends "page.html" %}
{% block title %}Sites{% endblock %}
{% block subtitle %}Each site has its own catalog, cart and blanket purchase order.{% endblock %}
{% block actions %}
<a class="button" href="/console/imports?kind=sites">{{ icon("upload") }} Import</a>
<a class="button primary" href="/console/sites/new">{{ icon("plus") }} Add a site</a>
{% endblock %}
{% block content %}
{% if sites %}
<div class="tiles">
  {% for site in sites.values() %}
  <section class="card stack">
    <div>
      <h2><a class="row-link" href="/console/sites/{{ site.id }}">{{ site.name }}</a></h2>
      <p class="secondary">{{ site.code }} · {{ site.city }}</p>
    </div>
    <div>{{ display.balance(site) }}</div>
  </section>
  {% endfor %}
</div>
{% else %}
<section class="card">{{ display.empty("site", "No sites yet", "Add one, or import them all from a spreadsheet.") }}</section>
{% endif %}
{% endblock %}
