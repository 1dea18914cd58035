{% extends "website/layout.html" %}
{% from "website/components.html" import icon, organisation_name %}

{% block title %}{{ certificate.holder_name }} · {{ t("certificates:heading") }}{% endblock %}
{% block description %}{{ certificate.title }} · {{ certificate.issuer_name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/certificate.css">{% endblock %}

{% block content %}
<article class="card">
  <p class="verification-status tone-success">{{ icon("shield-check") }}{{ t("website:verify.valid") }}</p>
  <div class="card-body centered">
    <span class="emblem tone-warning">{{ icon("award") }}</span>
    <p>{{ t("certificates:heading") }}</p>
    <h1 class="certificate-holder" dir="auto">{{ certificate.holder_name }}</h1>
    <p>
      {{ t("certificates:contribution", count=certificate.hours) }}
      <strong class="certificate-title" dir="auto">{{ certificate.title }}</strong>
      {{ format_date_range(certificate.start_at, certificate.end_at, certificate.time_zone) }}
    </p>
    {{ organisation_name(certificate.issuer_name) }}
    <div class="certificate-details">
      <dl>
        <dt>{{ t("certificates:verifyCode") }}</dt>
        <dd><bdi class="verify-code" dir="ltr">{{ formatted_code }}</bdi></dd>
        <dt>{{ t("certificates:issuedAt") }}</dt>
        <dd>{{ format_calendar_date(certificate.issued_at, certificate.time_zone) }}</dd>
      </dl>
      <img src="/verify/{{ certificate.verify_code }}/qr.png" alt="{{ t('certificates:qrCode') }}" width="104" height="104">
    </div>
  </div>
</article>
<small class="certificate-note">{{ t("website:verify.validNote") }}</small>
{% endblock %}
