{% extends "base.html" %}
{% block body %}
<main class="centered">
  <p class="brand"><img src="/console/static/mark.svg" alt=""> Stowline</p>
  <div class="card stack">{% block content %}{% endblock %}</div>
</main>
{% endblock %}
