{% extends "page.html" %}
{% block title %}Users{% endblock %}
{% block subtitle %}Everyone signs in with a code sent to their email address.{% endblock %}
{% block actions %}
<a class="button" href="/console/imports?kind=users">{{ icon("upload") }} Import</a>
<a class="button primary" href="/console/users/new">{{ icon("plus") }} Add a user</a>
{% endblock %}
{% block content %}
{{ lists.toolbar("Name or email") }}
<section class="card flush">
  {% if users.items %}
  {% call display.table("Users") %}
  <thead><tr><th>User</th><th class="wide-only">Role</th><th class="wide-only">Sites</th><th>Status</th></tr></thead>
  <tbody>
    {% for user in users.items %}
    <tr>
      <td>
        <div class="person">
          <span class="avatar wide-only" aria-hidden="true">{{ user.display_name | initials }}</span>
          <div><a class="row-link" href="/console/users/{{ user.id }}">{{ user.display_name }}</a> <span class="secondary">{{ user.email }}</span></div>
        </div>
      </td>
      <td class="wide-only">{{ user.role | label }}</td>
      <td class="wide-only">{{ sites.values() | selectattr("id", "in", site_ids_by_user[user.id]) | join(", ", "code") or "None" }}</td>
      <td>
        {% if not user.is_active %}{{ display.chip("Deactivated", "neutral", "ban") }}
        {% elif user.id in locked_user_ids %}{{ display.chip("Locked", "danger", "key") }}
        {% else %}{{ display.chip("Active", "success", "check") }}{% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("users", "No users on this page", "The list ends before it.", "/console/users", "Show the first page") }}
  {% endif %}
</section>
{{ lists.numbered_pager(users) }}
{% endblock %}
