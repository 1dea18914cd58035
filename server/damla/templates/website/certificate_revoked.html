{% extends "website/layout.html" %}
{% from "website/components.html" import message_card %}

{% block title %}{{ t("website:verify.revoked") }}{% endblock %}

{% block content %}
{% call message_card("shield-x", "danger", self.title(), t("website:verify.revokedDescription")) %}
<p class="tag tone-neutral">{{ t("certificates:verifyCode") }} <strong><bdi class="no-wrap" dir="ltr">{{ formatted_code }}</bdi></strong></p>
<a class="button" href="/verify?lang={{ language }}">{{ t("website:verify.checkAnother") }}</a>
{% endcall %}
{% endblock %}
