{% extends "website/deletion_layout.html" %}
{% from "website/components.html" import info_row, message_card %}
{% set consequences = {
  "erased": {"profile": "user-round", "certificates": "award", "bookings": "ticket", "blood": "droplet"},
  "kept": {"donations": "hand-heart", "organisations": "building"},
} %}

{% block robots %}index{% endblock %}

{% block content %}
{% call message_card("trash", "danger", self.title(), t("deletion:description")) %}
<form class="form" method="post" action="/delete-account?lang={{ language }}">
  <label>
    <small>{{ t("deletion:email") }}</small>
    <input name="email" type="email" value="{{ email }}" dir="ltr" required autocomplete="email"{% if error_key %} aria-describedby="form-error"{% endif %}>
  </label>
  {% if error_key %}
  <p id="form-error" class="form-error tone-danger" role="alert">{{ t("deletion:errors." ~ error_key) }}</p>
  {% endif %}
  <button class="button">{{ t("deletion:sendCode") }}</button>
</form>
<small>{{ t("deletion:inApp") }}</small>
{% endcall %}
{% for heading, icons_by_item in consequences.items() %}
<section class="card card-body">
  <h2>{{ t("deletion:" ~ heading) }}</h2>
  {% for item, icon_name in icons_by_item.items() %}
  {{ info_row(icon_name, t("deletion:items." ~ item ~ ".title"), t("deletion:items." ~ item ~ ".description")) }}
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
