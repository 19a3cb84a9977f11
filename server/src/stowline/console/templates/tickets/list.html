{% extends "page.html" %}
{% block title %}Tickets{% endblock %}
{% block subtitle %}Questions and problems from every site.{% endblock %}
{% block content %}
{{ lists.toolbar("Subject or order number") }}
<section class="card flush">
  {% if tickets.items %}
  {% call display.table("Tickets") %}
  <thead><tr><th>Ticket</th><th class="wide-only">From</th><th class="wide-only">Last message</th><th class="wide-only">Status</th></tr></thead>
  <tbody>
    {% for ticket in tickets.items %}
    <tr>
      <td>
        <a class="row-link" href="/console/tickets/{{ ticket.id }}">{{ ticket.subject }}</a>
        <span class="secondary clamp">{{ ticket.last_message_preview or "Sent a photo." }}</span>
        <span class="narrow-only">{{ display.status(ticket.status) }}</span>
      </td>
      <td class="wide-only">{{ ticket.created_by_name }} <span class="secondary">{{ ticket.site_name }}</span></td>
      <td class="wide-only">{{ display.timestamp(ticket.last_message_at) }} <span class="secondary">{{ ticket.category | label }}</span></td>
      <td class="wide-only">{{ display.status(ticket.status) }}</td>
    </tr>
    {% endfor %}
  </tbody>
  {% endcall %}
  {% else %}
  {{ lists.no_results("chat", view.empty_title, "Tickets appear here when someone writes to support in the app.") }}
  {% endif %}
</section>
{{ lists.cursor_pager(tickets) }}
{% endblock %}
