{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, message_card %}
{% set heading = t("blood:page.closedTitles." ~ status) %}
{% set icon_name, tone = ("badge-check", "success") if status == "fulfilled" else ("calendar", "neutral") %}

{% block title %}{{ heading }}{% endblock %}
{% block description %}{{ t("blood:page.closedMessage") }}{% endblock %}

{% block content %}
{% call message_card(icon_name, tone, heading, t("blood:page.closedMessage")) %}
{{ app_button(app_link_base, t("website:openApp")) }}
{% endcall %}
{% include "website/store_links.html" %}
{% endblock %}
