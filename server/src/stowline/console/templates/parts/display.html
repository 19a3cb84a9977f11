{% from "parts/icons.html" import icon %}

{% macro chip(label, tone, icon_name) -%}
<span class="chip tone-{{ tone }}">{{ icon(icon_name) }} {{ label }}</span>
{%- endmacro %}

{% macro status(value) -%}
{{ chip(*get_status(value)) }}
{%- endmacro %}

{% macro timestamp(value) -%}
<time datetime="{{ value.isoformat() }}">{{ value | time }}</time>
{%- endmacro %}

{% macro plural(count, noun) -%}
{{ count | number }} {{ noun }}{{ "s" if count != 1 }}
{%- endmacro %}

{% macro banner(tone, icon_name, role="status") %}
<div class="banner tone-{{ tone }}" role="{{ role }}">{{ icon(icon_name) }}<div>{{ caller() }}</div></div>
{% endmacro %}

{% macro empty(icon_name, title, text, action_url=none, action_label=none) %}
<div class="empty">
  <span class="empty-icon">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p class="secondary">{{ text }}</p>
  {% if action_url %}<a class="button primary" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
</div>
{% endmacro %}

{# Focusable, so that the keyboard can scroll a table that is wider than the window. #}
{% macro table(label) %}
<div class="table-scroll" role="region" aria-label="{{ label }}" tabindex="0"><table>{{ caller() }}</table></div>
{% endmacro %}

{% macro balance(site) %}
{% set is_low = site.blanket_po_remaining * 10 <= site.blanket_po_amount %}
<p class="figure {{ 'text-danger' if site.blanket_po_remaining < 0 }}">{{ site.blanket_po_remaining | money(site.currency) }}</p>
<progress class="{{ 'is-low' if is_low }}" aria-label="Remaining on {{ site.blanket_po_number }}"
  max="{{ site.blanket_po_amount or 1 }}" value="{{ [site.blanket_po_remaining, 0] | max }}"></progress>
<p class="secondary">left of {{ site.blanket_po_amount | money(site.currency) }} on {{ site.blanket_po_number }}</p>
{% endmacro %}

{% macro photos(keys) %}
{% if keys %}
<div class="photos">
  {% for key in keys %}
  <a href="/console/media/{{ key }}"><img src="/console/media/{{ key }}?thumbnail=true" alt="Photo {{ loop.index }}"></a>
  {% endfor %}
</div>
{% endif %}
{% endmacro %}

{% macro part(line) %}
<strong>{{ line.name }}</strong>
<span class="secondary">{{ line.manufacturer }} · {{ line.part_number }}</span>
{% endmacro %}
