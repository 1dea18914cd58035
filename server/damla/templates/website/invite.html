{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, info_row, organisation_name %}

{% block title %}{{ t("communities:invite.title", name=community.name) }}{% endblock %}
{% block description %}{{ t("communities:invite.description") }}{% endblock %}

{% block content %}
<article class="card">
  <img class="cover" src="/static/covers/community.svg" alt="">
  <div class="card-body">
    <div>
      <h1><bdi>{{ community.name }}</bdi></h1>
      {{ organisation_name(community.organisation.name) }}
    </div>
    <p class="tags">
      <span class="tag tone-success">{{ t("communities:invite.members", count=community.member_count) }}</span>
      <span class="tag tone-brand">{{ t("communities:invite.points", count=totals.points) }}</span>
    </p>
    <p class="user-text" dir="auto">{{ community.description or t("communities:invite.description") }}</p>
    {{ app_button(app_url, t("communities:invite.action")) }}
    {{ info_row("log-in", community.join_code, t("communities:invite.codeHint")) }}
  </div>
</article>
{% include "website/store_links.html" %}
{% endblock %}
