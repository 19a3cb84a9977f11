{# Import this "with context": the macros read `form` and `csrf_token`. #}
{% from "parts/icons.html" import icon %}

{% macro csrf() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{% macro hidden(name) -%}
<input type="hidden" name="{{ name }}" value="{{ form.get_text(name) }}">
{%- endmacro %}

{% macro error(name) %}
{% if name in form.errors %}
<p class="field-error" id="{{ name }}-error">{{ icon("alert") }} {{ form.errors[name] }}</p>
{% endif %}
{% endmacro %}

{% macro state(name, hint) %}
{% if name in form.errors %} aria-invalid="true" aria-describedby="{{ name }}-error"
{%- elif hint %} aria-describedby="{{ name }}-hint"{% endif %}
{% endmacro %}

{% macro frame(name, label, hint, is_label_hidden=false) %}
<div class="field">
  <label for="{{ name }}" {% if is_label_hidden %}class="visually-hidden"{% endif %}>{{ label }}</label>
  {{ caller() }}
  {% if hint and name not in form.errors %}<p class="hint" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
  {{ error(name) }}
</div>
{% endmacro %}

{# `value` is shown until the field is submitted. Other arguments become attributes. #}
{% macro input(name, label, value=none, hint=none, is_label_hidden=false) %}
{% set text = form.get_text(name) if name in form.data or value is none else value %}
{% set attributes = kwargs %}
{% call frame(name, label, hint, is_label_hidden) %}
<input id="{{ name }}" name="{{ name }}" value="{{ text }}" {{ attributes | xmlattr }} {{ state(name, hint) }}>
{% endcall %}
{% endmacro %}

{% macro amount(name, label) %}
{{ input(name, label, type="number", step="any", inputmode="decimal", **kwargs) }}
{% endmacro %}

{% macro textarea(name, label, value="", hint=none, rows=3, required=false) %}
{% call frame(name, label, hint) %}
<textarea id="{{ name }}" name="{{ name }}" rows="{{ rows }}" {{ "required" if required }} {{ state(name, hint) }}>
{{ form.get_text(name) if name in form.data else value }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` is a list of (value, label). #}
{% macro select(name, label, options, empty_label=none, hint=none, required=false) %}
{% call frame(name, label, hint) %}
<select id="{{ name }}" name="{{ name }}" {{ "required" if required }} {{ state(name, hint) }}>
  {% if empty_label %}<option value="">{{ empty_label }}</option>{% endif %}
  {% for value, text in options %}
  <option value="{{ value }}" {{ "selected" if value | string == form.get_text(name) }}>{{ text }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro file(label, accept, maximum_megabytes, hint, multiple=false, required=false) %}
{% call frame("file", label, hint) %}
<input id="file" name="file" type="file" accept="{{ accept }}" data-maximum-megabytes="{{ maximum_megabytes }}"
  {{ "multiple" if multiple }} {{ "required" if required }} {{ state("file", hint) }}>
{% endcall %}
{% endmacro %}

{% macro choice(type, name, value, label, description) %}
<label class="choice">
  <input type="{{ type }}" name="{{ name }}" value="{{ value }}" {{ "checked" if value | string in form.get_texts(name) }}>
  <span><strong>{{ label }}</strong> <span class="secondary">{{ description }}</span></span>
</label>
{% endmacro %}

{# A form that is one button. #}
{% macro action(url, label, style="") %}
<form class="single-action" method="post" action="{{ url }}">{{ csrf() }}<button class="button {{ style }}">{{ label }}</button></form>
{% endmacro %}
