{% extends "centered.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<div>
  <h1>Enter your code</h1>
  <p class="secondary">Look for a message to {{ form.get_text("email") }}.</p>
</div>
{% if "" in form.errors %}{{ messages() }}{% endif %}
<form class="stack" method="post" action="/console/sign-in/code">
  {{ fields.csrf() }} {{ fields.hidden("next") }} {{ fields.hidden("email") }}
  {{ fields.input("code", "Six-digit code", class="code", inputmode="numeric", autocomplete="one-time-code", required="", autofocus="") }}
  <button class="button primary">Sign in</button>
  <div class="row">
    <a class="button plain" href="/console/sign-in">Change email</a>
    <button class="button plain" formaction="/console/sign-in" formnovalidate>Resend code</button>
  </div>
</form>
{% endblock %}
