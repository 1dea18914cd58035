{# `unknown_code` is the code that matched no certificate, or empty on the initial form. #}
{% extends "website/layout.html" %}
{% from "website/components.html" import message_card %}

{% block title %}{{ t("website:verify.notFound" if unknown_code else "website:verify.lookup") }}{% endblock %}

{% block content %}
{% set description = t("website:verify.notFoundDescription" if unknown_code else "website:verify.lookupDescription") %}
{% call message_card("search", "warning" if unknown_code else "brand", self.title(), description) %}
{% include "website/certificate_form.html" %}
{% endcall %}
{% endblock %}
