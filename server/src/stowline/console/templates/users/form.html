{% extends "page.html" %}
{% block title %}{{ user.display_name if user else "Add a user" }}{% endblock %}
{% block back %}{{ back("/console/users", "Users") }}{% endblock %}
{% block status %}{% if user and not user.is_active %}{{ display.chip("Deactivated", "neutral", "ban") }}{% endif %}{% endblock %}
{% block content %}
<div class="columns">
  <form class="card stack" method="post" action="/console/users/{{ user.id if user else 'new' }}">
    {{ fields.csrf() }}
    <div class="field-row">
      {{ fields.input("display_name", "Name", autocomplete="off", required="") }}
      {{ fields.input("email", "Work email", type="email", autocomplete="off", required="") }}
    </div>
    <fieldset>
      <legend>Role</legend>
      {{ fields.choice("radio", "role", "member", "Member", "Orders and receives in the app") }}
      {{ fields.choice("radio", "role", "helpdesk", "Helpdesk agent", "Also answers tickets in the console") }}
      {{ fields.choice("radio", "role", "admin", "Administrator", "Also manages everything in the console") }}
      {{ fields.error("role") }}
    </fieldset>
    <fieldset>
      <legend>Sites in the app</legend>
      {% for site in sites.values() %}
      {{ fields.choice("checkbox", "site_ids", site.id, site.name, site.code ~ " · " ~ site.city) }}
      {% else %}
      <p class="secondary">There are no sites yet. <a href="/console/sites/new">Add one</a></p>
      {% endfor %}
      {{ fields.error("site_ids") }}
    </fieldset>
    <div class="actions"><button class="button primary">Save user</button></div>
  </form>
  {% if user %}
  <section class="card stack">
    <h2>Access</h2>
    {% if is_locked %}
    {% call display.banner("danger", "key") %}Sign-in is locked after too many wrong codes.{% endcall %}
    {{ fields.action("/console/users/" ~ user.id ~ "/unlock", "Unlock sign-in") }}
    {% endif %}
    {% if user.is_active %}
    <p class="secondary">Deactivation signs this user out everywhere and stops their API keys. Their orders and tickets stay.</p>
    <details class="confirmation">
      <summary>Deactivate user…</summary>
      {{ fields.action("/console/users/" ~ user.id ~ "/deactivate", "Deactivate user", "danger") }}
    </details>
    {% else %}
    <p class="secondary">This user cannot sign in.</p>
    {{ fields.action("/console/users/" ~ user.id ~ "/activate", "Reactivate user") }}
    {% endif %}
  </section>
  {% endif %}
</div>
{% endblock %}
