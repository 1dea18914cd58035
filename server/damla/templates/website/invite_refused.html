{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, message_card %}

{% block title %}{{ t("communities:refusal.title") }}{% endblock %}

{% block content %}
{% call message_card("link-broken", "warning", self.title(), t("communities:refusal." ~ error_code)) %}
{{ app_button(app_link_base, t("website:openApp")) }}
{% endcall %}
{% endblock %}
