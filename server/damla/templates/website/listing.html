{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, icon, info_row, organisation_name %}
{% set date_range = format_date_range(listing.start_at, listing.end_at, listing.city.time_zone) %}

{% block title %}{{ listing.title }}{% endblock %}
{% block description %}{{ listing.organisation.name }} · {{ date_range }} · {{ listing.city.name }}{% endblock %}
{% block robots %}{{ "noindex" if apply_refusal else "index" }}{% endblock %}
{% block preview_image %}{{ cover_url or super() }}{% endblock %}

{% block content %}
{% set schedule %}
{{ format_time_of_day(listing.start_at, listing.city.time_zone) }} – {{ format_time_of_day(listing.end_at, listing.city.time_zone) }} · {{ t("website:listing.hours", count=listing.hours) }}
{% endset %}
<article class="card">
  <img class="cover" src="{{ cover_url or '/static/cover.svg' }}" alt="">
  <div class="card-body">
    <div>
      <h1><bdi lang="{{ listing.language }}">{{ listing.title }}</bdi></h1>
      {{ organisation_name(listing.organisation.name) }}
    </div>
    <p class="tags">
      {% if apply_refusal %}
      <span class="tag tone-danger">{{ t("website:listing.refusal." ~ apply_refusal) }}</span>
      {% else %}
      <span class="tag tone-success">{{ t("website:listing.slotsLeft", count=free_slot_count) }}</span>
      {% endif %}
      <span class="tag tone-brand">{{ t("website:listing.points", count=listing.points) }}</span>
      <span class="tag tone-neutral">{{ icon("award") }} {{ t("website:listing.certificate") }}</span>
    </p>
    {{ info_row("calendar", date_range, schedule) }}
    {{ info_row("map-pin", listing.address, listing.city.name) }}
    {{ app_button(app_url, t("website:openInApp")) }}
  </div>
</article>
<section class="card card-body">
  <h2>{{ t("website:listing.about") }}</h2>
  <p class="user-text" lang="{{ listing.language }}" dir="auto">{{ listing.description }}</p>
</section>
{% endblock %}
