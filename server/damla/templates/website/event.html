{% extends "website/opportunity.html" %}

{% block availability %}
{% if refusal %}
<span class="tag tone-danger">{{ t("events:page.refusal." ~ refusal) }}</span>
{% elif opportunity.free_seat_count %}
<span class="tag tone-success">{{ t("events:page.seatsLeft", count=opportunity.free_seat_count) }}</span>
{% else %}
<span class="tag tone-neutral">{{ t("events:page.waitlistOpen") }}</span>
{% endif %}
{% endblock %}
