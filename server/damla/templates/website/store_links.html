{# The app's button does nothing on a phone without the app. #}
{% if store_urls %}
<section class="card card-body">
  <h2>{{ t("website:stores.title") }}</h2>
  <div class="store-links">
    {% for store, url in store_urls.items() %}
    <a class="button secondary" href="{{ url }}">{{ t("website:stores." ~ store) }}</a>
    {% endfor %}
  </div>
</section>
{% endif %}
