{# Import this "with context": the macros read `request`, `search`, `views` and `view`. #}
{% from "parts/icons.html" import icon %}
{% from "parts/display.html" import empty %}

{% macro toolbar(search_label) %}
<div class="toolbar">
  {% if views is defined %}
  <nav class="tabs" aria-label="Status">
    {% for name, item in views.items() %}
    <a href="{{ create_query_url(request, view=name) }}" {% if item is sameas view %}aria-current="page"{% endif %}>{{ item.label }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  <form class="search" role="search">
    {% if views is defined %}<input type="hidden" name="view" value="all">{% endif %}
    {{ icon("search") }}
    <input type="search" name="search" value="{{ search }}" maxlength="200" placeholder="{{ search_label }}" aria-label="Search: {{ search_label }}">
  </form>
</div>
{% endmacro %}

{% macro no_results(icon_name, title, text, action_url=none, action_label=none) %}
{% if search %}
{{ empty("search", "No matches", "Nothing here matches “" ~ search ~ "”.", create_query_url(request, search=none), "Clear the search") }}
{% else %}
{{ empty(icon_name, title, text, action_url, action_label) }}
{% endif %}
{% endmacro %}

{% macro pager(previous_url, previous_label, next_url, next_label) %}
{% if previous_url or next_url %}
<nav class="pager" aria-label="Pages">
  {% if previous_url %}<a class="button" href="{{ previous_url }}">{{ previous_label }}</a>{% endif %}
  {% if next_url %}<a class="button" href="{{ next_url }}">{{ next_label }}</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro cursor_pager(page) %}
{{ pager(
  "cursor" in request.query_params and create_query_url(request), "Newest",
  page.next_cursor and create_query_url(request, cursor=page.next_cursor), "Older") }}
{% endmacro %}

{% macro numbered_pager(page) %}
{{ pager(
  page.number > 1 and create_query_url(request, page=page.number - 1), "Previous",
  page.has_next and create_query_url(request, page=page.number + 1), "Next") }}
{% endmacro %}
