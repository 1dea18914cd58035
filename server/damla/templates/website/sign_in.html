{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, message_card %}

{% block title %}{{ t("website:signIn.title") }}{% endblock %}
{% block head %}<script type="module" src="/static/sign-in.js"></script>{% endblock %}

{% block content %}
<div id="token-present" hidden>
  {% call message_card("log-in", "brand", self.title(), t("website:signIn.description")) %}
  {{ app_button(app_url, t("website:signIn.action")) }}
  <small>{{ t("website:signIn.otherDevice") }}</small>
  {% endcall %}
</div>
<div id="token-missing" hidden>
  {% call message_card("link-broken", "warning", t("website:signIn.incomplete"), t("website:signIn.useCode")) %}
  {{ app_button(app_link_base, t("website:openApp")) }}
  {% endcall %}
</div>
<noscript>{{ message_card("log-in", "brand", self.title(), t("website:signIn.useCode")) }}</noscript>
{% endblock %}
