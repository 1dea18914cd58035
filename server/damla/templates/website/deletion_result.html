{% extends "website/deletion_layout.html" %}
{% from "website/components.html" import message_card %}

{% block content %}
{% if is_deleted %}
{{ message_card("check", "success", t("deletion:deleted"), t("deletion:deletedDescription")) }}
{% else %}
{% call message_card("search", "warning", t("deletion:noAccount"), t("deletion:noAccountDescription")) %}
<a class="button" href="/delete-account?lang={{ language }}">{{ t("deletion:restart") }}</a>
{% endcall %}
{% endif %}
{% endblock %}
