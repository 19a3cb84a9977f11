{% extends "page.html" %}
{% block title %}API keys{% endblock %}
{% block subtitle %}For your ERP or helpdesk system. A key acts as the person who created it.{% endblock %}
{% block content %}
{% if new_key %}
<section class="card stack" aria-label="New key">
  {% call display.banner("success", "check") %}Key created. Copy it now: it is shown only once.{% endcall %}
  <div class="row">
    <code id="new-key">{{ new_key }}</code>
    <button class="button" type="button" data-copy="new-key">Copy</button>
  </div>
</section>
{% endif %}
<div class="columns">
  <section class="card flush">
    {% if keys %}
    {% call display.table("API keys") %}
    <thead><tr><th>Key</th><th class="wide-only">Created</th><th><span class="visually-hidden">Actions</span></th></tr></thead>
    <tbody>
      {% for key, user in keys %}
      <tr>
        <td><strong>{{ key.name }}</strong> <span class="secondary">Ends in {{ key.last_characters }}</span></td>
        <td class="wide-only">{{ user.display_name }}{{ " (deactivated)" if not user.is_active }} <span class="secondary">{{ display.timestamp(key.created_at) }}</span></td>
        <td class="input-cell">
          <details class="confirmation">
            <summary>Revoke…</summary>
            {{ fields.action("/console/api-keys/" ~ key.id ~ "/revoke", "Revoke key", "danger") }}
          </details>
        </td>
      </tr>
      {% endfor %}
    </tbody>
    {% endcall %}
    {% else %}
    {{ display.empty("key", "No API keys", "Create one to let another system approve orders, record shipments or post invoices.") }}
    {% endif %}
  </section>
  <form class="card stack" method="post" action="/console/api-keys">
    {{ fields.csrf() }}
    <h2>Create a key</h2>
    {{ fields.input("name", "Name", hint="The system that will use it.", autocomplete="off", required="") }}
    <button class="button primary">Create key</button>
    <p class="secondary">Send it to the <code>/workspace</code> routes in the header <code>Authorization: Bearer</code>.</p>
  </form>
</div>
{% endblock %}
