{% extends "website/deletion_layout.html" %}
{% from "website/components.html" import message_card %}

{% block content %}
{% call message_card("mail", "brand", t("deletion:codeTitle"), t("deletion:codeDescription")) %}
<strong><bdi>{{ email }}</bdi></strong>
<form class="form" method="post" action="/delete-account/confirm?lang={{ language }}">
  <input type="hidden" name="email" value="{{ email }}">
  <label>
    <small>{{ t("deletion:code") }}</small>
    <input name="code" dir="ltr" required inputmode="numeric" autocomplete="one-time-code"{% if error_key %} aria-describedby="form-error"{% endif %}>
  </label>
  {% if error_key %}
  <p id="form-error" class="form-error tone-danger" role="alert">{{ t("deletion:errors." ~ error_key) }}</p>
  {% endif %}
  <label class="confirmation">
    <input type="checkbox" name="confirmation" required>
    <small>{{ t("deletion:confirmation") }}</small>
  </label>
  <button class="button destructive">{{ t("deletion:submit") }}</button>
</form>
<a class="text-link" href="/delete-account?lang={{ language }}">{{ t("deletion:restart") }}</a>
{% endcall %}
{% endblock %}
