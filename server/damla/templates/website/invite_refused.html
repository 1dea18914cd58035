{% extends "website/layout.html" %}
{% from "website/components.html" import message_card %}

{% block title %}{{ t("communities:refusal.title") }}{% endblock %}
{% block robots %}noindex{% endblock %}

{% block content %}
{{ message_card("link-broken", "warning", t("communities:refusal.title"), t("communities:refusal." ~ error_code)) }}
{% endblock %}
