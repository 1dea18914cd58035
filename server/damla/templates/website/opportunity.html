{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, icon, info_row, organisation_name %}
{% set date_range = format_date_range(opportunity.start_at, opportunity.end_at, opportunity.city.time_zone) %}

{% block title %}{{ opportunity.title }}{% endblock %}
{% block description %}{{ opportunity.organisation.name }} · {{ date_range }} · {{ opportunity.city.get_name(language) }}{% endblock %}
{% block robots %}{{ "noindex" if refusal else "index" }}{% endblock %}
{% block preview_image %}{{ cover_url or super() }}{% endblock %}

{% block content %}
{% set schedule %}
{{ format_time_of_day(opportunity.start_at, opportunity.city.time_zone) }} – {{ format_time_of_day(opportunity.end_at, opportunity.city.time_zone) }} · <span class="no-wrap">{{ t("website:listing.hours", count=opportunity.hours) }}</span>
{% endset %}
<article class="card">
  <img class="cover" src="{{ cover_url or '/static/covers/' ~ opportunity.category ~ '.svg' }}" alt="">
  <div class="card-body">
    <div>
      <h1><bdi lang="{{ opportunity.language }}">{{ opportunity.title }}</bdi></h1>
      {{ organisation_name(opportunity.organisation.name) }}
    </div>
    <p class="tags">
      {% block availability %}{% endblock %}
      <span class="tag tone-brand">{{ t("website:listing.points", count=opportunity.points) }}</span>
      <span class="tag tone-neutral">{{ icon("award") }} {{ t("website:listing.certificate") }}</span>
    </p>
    {{ info_row("calendar", date_range, schedule) }}
    {{ info_row("map-pin", opportunity.address, opportunity.city.get_name(language)) }}
    {{ app_button(app_url, t("website:openInApp")) }}
  </div>
</article>
{% if opportunity.description %}
<section class="card card-body">
  <h2>{{ t("website:listing.about") }}</h2>
  <p class="user-text" lang="{{ opportunity.language }}" dir="auto">{{ opportunity.description }}</p>
</section>
{% endif %}
{% include "website/store_links.html" %}
{% endblock %}
