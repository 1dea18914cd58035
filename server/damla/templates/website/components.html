{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{# The body of a `call` block is shown below the description. #}
{% macro message_card(icon_name, tone, heading, description) %}
<section class="card card-body centered">
  <span class="emblem tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <h1>{{ heading }}</h1>
  <p>{{ description }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</section>
{% endmacro %}

{% macro info_row(icon_name, title, subtitle) %}
<div class="info-row">
  <span class="icon-tile tone-brand">{{ icon(icon_name) }}</span>
  <p><strong><bdi>{{ title }}</bdi></strong><small>{{ subtitle }}</small></p>
</div>
{% endmacro %}

{% macro organisation_name(name) %}
<p class="organisation-name"><bdi>{{ name }}</bdi>&nbsp;{{ icon("badge-check") }}</p>
{% endmacro %}

{% macro app_button(url, label) %}
<a class="button" href="{{ url }}">{{ icon("smartphone") }}{{ label }}</a>
{% endmacro %}
