{% extends "centered.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
<div>
  <h1>Sign in to the console</h1>
  <p class="secondary">We will email you a six-digit code.</p>
</div>
{% if notice or "" in form.errors %}{{ messages() }}{% endif %}
<form class="stack" method="post" action="/console/sign-in">
  {{ fields.csrf() }} {{ fields.hidden("next") }}
  {{ fields.input("email", "Work email", type="email", autocomplete="email", required="", autofocus="") }}
  <button class="button primary">Send code</button>
</form>
{% endblock %}
