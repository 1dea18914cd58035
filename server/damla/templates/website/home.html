{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, icon, info_row %}

{% block title %}{{ t("home:title") }}{% endblock %}
{% block description %}{{ t("home:description") }}{% endblock %}
{% block robots %}index{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/home.css">{% endblock %}

{% block header %}
<header class="home-header">
  <span class="home-logo"><img src="/static/logo.svg" alt="" width="40" height="40">Damla</span>
  <nav aria-label="{{ t('home:navigation') }}">
    <a href="#verify">{{ t("website:verify.lookup") }}</a>
    <a href="#organisations">{{ t("home:organisations.label") }}</a>
  </nav>
</header>
{% endblock %}

{% block content %}
<section class="split hero">
  <div class="stack">
    <h1>{{ t("home:sloganStart") }} <span>{{ t("home:sloganEnd") }}</span></h1>
    <p class="lead">{{ self.description() }}</p>
    <div class="actions">
      {% for store, url in store_urls.items() %}
      {{ app_button(url, t("website:stores." ~ store)) }}
      {% else %}
      {{ app_button(app_link_base, t("website:openApp")) }}
      {% endfor %}
    </div>
    <small>{{ t("home:availability") }}</small>
  </div>
  <img src="/static/home-volunteers.svg" alt="" width="390" height="250">
</section>

<section class="stack">
  <h2>{{ t("home:features.title") }}</h2>
  <div class="features">
    {% for feature, image in {"volunteering": "covers/environment", "events": "covers/community", "blood": "home-blood", "giving": "home-giving"}.items() %}
    <article class="card">
      <img class="cover" src="/static/{{ image }}.svg" alt="">
      <div class="card-body">
        <h3>{{ t("home:features." ~ feature ~ ".title") }}</h3>
        <p>{{ t("home:features." ~ feature ~ ".description") }}</p>
      </div>
    </article>
    {% endfor %}
  </div>
</section>

<section class="split" id="verify">
  <img src="/static/home-certificate.svg" alt="" width="390" height="270">
  <div class="stack">
    <h2>{{ t("home:certificates.title") }}</h2>
    <p>{{ t("home:certificates.description") }}</p>
    {% include "website/certificate_form.html" %}
  </div>
</section>

<section class="split band" id="organisations">
  <div class="stack">
    <h2>{{ t("home:organisations.title") }}</h2>
    <p>{{ t("home:organisations.description") }}</p>
    <div class="actions"><a class="button" href="{{ panel_url }}">{{ t("home:organisations.action") }}</a></div>
  </div>
  <ul class="stack">
    {% for benefit in ["publish", "checkin", "certificates", "funding"] %}
    <li>{{ icon("badge-check") }}{{ t("home:organisations." ~ benefit) }}</li>
    {% endfor %}
  </ul>
</section>

<section class="stack">
  <h2>{{ t("home:privacy.title") }}</h2>
  <div class="commitments">
    {% for topic, icon_name in {"location": "map-pin", "health": "shield-check", "deletion": "trash"}.items() %}
    {{ info_row(icon_name, t("home:privacy." ~ topic ~ ".title"), t("home:privacy." ~ topic ~ ".description")) }}
    {% endfor %}
  </div>
</section>
{% endblock %}
