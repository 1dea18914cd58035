{# Anyone can open this page, so it shows neither the contact phone nor the note. #}
{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, info_row %}
{% set city = blood_request.city %}
{% set heading = t("blood:page.title", bloodType=blood_type_label) %}
{% set units = t("blood:page.units", count=blood_request.units) %}
{% set deadline_date = format_calendar_date(blood_request.needed_by, city.time_zone) %}
{% set deadline_time = t("blood:page.neededBy", time=format_time_of_day(blood_request.needed_by, city.time_zone)) %}

{% block title %}{{ heading }} · {{ blood_request.hospital_name }}{% endblock %}
{% block description %}{{ city.get_name(language) }} · {{ units }} · {{ deadline_date }} · {{ deadline_time }}{% endblock %}
{% block preview_image %}{{ public_url }}/previews/blood-request.png?{{ {"bloodType": blood_request.blood_type.value, "lang": language.value} | urlencode }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/blood-request.css">{% endblock %}

{% block content %}
<article class="card card-body blood-request">
  <div class="info-row">
    <span class="blood-type" aria-hidden="true">{{ blood_type_label }}</span>
    <h1>{{ heading }}</h1>
  </div>
  <p class="tags">
    <span class="tag tone-danger">{{ units }}</span>
    {% if blood_request.responder_count %}
    <span class="tag tone-success">{{ t("blood:page.donors", count=blood_request.responder_count) }}</span>
    {% else %}
    <span class="tag tone-neutral">{{ t("blood:page.noDonors") }}</span>
    {% endif %}
  </p>
  {% set address %}<bdi>{{ blood_request.address }}</bdi>&nbsp;· <bdi>{{ city.get_name(language) }}</bdi>{% endset %}
  {{ info_row("map-pin", blood_request.hospital_name, address) }}
  {{ info_row("calendar", deadline_time, deadline_date) }}
  {{ app_button(app_url, t("blood:page.help")) }}
  <small>{{ t("blood:page.phonePrivacy") }}</small>
</article>
<section class="card card-body">
  <h2>{{ t("blood:page.whoCanGive") }}</h2>
  <p class="tags">
    {% for label in donor_type_labels %}
    <span class="tag tone-neutral donor-type">{{ label }}</span>
    {% endfor %}
  </p>
  <small>{{ t("blood:page.finalCheck") }}</small>
</section>
{% include "website/store_links.html" %}
{% endblock %}
