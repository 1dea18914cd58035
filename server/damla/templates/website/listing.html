{% extends "website/opportunity.html" %}

{% block availability %}
{% if refusal %}
<span class="tag tone-danger">{{ t("website:listing.refusal." ~ refusal) }}</span>
{% else %}
<span class="tag tone-success">{{ t("website:listing.slotsLeft", count=free_slot_count) }}</span>
{% endif %}
{% endblock %}
