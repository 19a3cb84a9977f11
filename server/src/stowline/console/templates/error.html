{% extends "centered.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<h1>{{ title }}</h1>
<p class="secondary">{{ advice }}</p>
<a class="button primary" href="/console/">Open the console</a>
{% endblock %}
