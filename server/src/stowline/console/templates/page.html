{% extends "base.html" %}

{% macro link(name, label, icon_name, count=0) %}
<a href="/console/{{ name }}" {% if request.url.path.startswith("/console/" ~ name) %}aria-current="page"{% endif %}>
  {{ icon(icon_name) }} {{ label }}
  {% if count %}<span class="badge">{{ count | number }}<span class="visually-hidden"> waiting</span></span>{% endif %}
</a>
{% endmacro %}

{% macro back(url, label) %}
<a class="back" href="{{ url }}">{{ icon("back") }} {{ label }}</a>
{% endmacro %}

{% block body %}
<div class="frame">
  <a class="skip-link" href="#content">Skip to the content</a>
  <header class="sidebar">
    <a class="brand" href="/console/">
      <img src="/console/static/mark.svg" alt="">
      <span>Stowline <span class="secondary">{{ frame.organization_name }}</span></span>
    </a>
    <nav aria-label="Console">
      {% if actor.role == "admin" %}
      {{ link("orders", "Orders", "order", frame.pending_order_count) }}
      {{ link("shipments", "Shipments", "truck") }}
      {{ link("invoices", "Invoices", "invoice") }}
      {% endif %}
      {{ link("tickets", "Tickets", "chat", frame.open_ticket_count) }}
      {% if actor.role == "admin" %}
      <p class="overline">Organization</p>
      {{ link("users", "Users", "users") }}
      {{ link("sites", "Sites", "site") }}
      {{ link("suppliers", "Suppliers", "box") }}
      <p class="overline">Data</p>
      {{ link("imports", "Imports", "upload") }}
      {{ link("exports", "Exports", "download") }}
      {{ link("labels", "Bin labels", "barcode") }}
      {{ link("api-keys", "API keys", "key") }}
      {% endif %}
    </nav>
    <form class="account" method="post" action="/console/sign-out">
      {{ fields.csrf() }}
      <span class="avatar" aria-hidden="true">{{ actor.display_name | initials }}</span>
      <span class="account-name"><strong>{{ actor.display_name }}</strong> <span class="secondary">{{ actor.role | label }}</span></span>
      <button class="icon-button" aria-label="Sign out" title="Sign out">{{ icon("sign-out") }}</button>
    </form>
  </header>
  <main id="content" class="stack">
    <div class="page-header">
      <div>
        {% block back %}{% endblock %}
        <div class="page-title"><h1>{{ self.title() }}</h1>{% block status %}{% endblock %}</div>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </div>
    {{ messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
