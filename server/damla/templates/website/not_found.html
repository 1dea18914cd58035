{% extends "website/layout.html" %}
{% from "website/components.html" import app_button, message_card %}

{% block title %}{{ t("website:notFound.title") }}{% endblock %}

{% block content %}
{% call message_card("compass", "brand", self.title(), t("website:notFound.description")) %}
{{ app_button(app_link_base, t("website:openApp")) }}
{% endcall %}
{% endblock %}
