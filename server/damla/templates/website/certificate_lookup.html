{# `unknown_code` is the code that matched no certificate, or empty on the initial form. #}
{% extends "website/layout.html" %}
{% from "website/components.html" import message_card %}

{% block title %}{{ t("website:verify.notFound" if unknown_code else "website:verify.lookup") }}{% endblock %}

{% block content %}
{% set description = t("website:verify.notFoundDescription" if unknown_code else "website:verify.lookupDescription") %}
{% call message_card("search", "warning" if unknown_code else "brand", self.title(), description) %}
<form class="form" action="/verify">
  <label>
    <small>{{ t("certificates:verifyCode") }}</small>
    <input name="code" value="{{ unknown_code }}" dir="ltr" required autocomplete="off" autocapitalize="characters" spellcheck="false">
  </label>
  <input type="hidden" name="lang" value="{{ language }}">
  <button class="button">{{ t("website:verify.submit") }}</button>
</form>
{% endcall %}
{% endblock %}
