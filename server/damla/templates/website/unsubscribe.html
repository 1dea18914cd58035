{% extends "website/layout.html" %}
{% from "website/components.html" import message_card %}

{% block title %}{{ t("alerts:unsubscribe.doneTitle" if is_unsubscribed else "alerts:unsubscribe.title") }}{% endblock %}

{% block content %}
{% if is_unsubscribed %}
{{ message_card("shield-check", "success", self.title(), t("alerts:unsubscribe.doneDescription")) }}
{% else %}
{% call message_card("mail", "brand", self.title(), t("alerts:unsubscribe.description")) %}
<form class="form" method="post">
  <button class="button">{{ t("alerts:unsubscribe.action") }}</button>
</form>
{% endcall %}
{% endif %}
{% endblock %}
