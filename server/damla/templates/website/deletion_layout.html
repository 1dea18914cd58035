{% extends "website/layout.html" %}

{% block title %}{{ t("deletion:title") }}{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/deletion.css">{% endblock %}
