{# Each of `sections` is a list of message keys: its title, then its paragraphs. #}
{% extends "website/layout.html" %}
{% from "website/components.html" import icon %}

{% block title %}{{ t(catalogue ~ ":title") }}{% endblock %}
{% block description %}{{ t(catalogue ~ ":summary") }}{% endblock %}
{% block robots %}index{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/article.css">{% endblock %}

{% block content %}
<article class="card card-body">
  <h1>{{ self.title() }}</h1>
  <p class="article-summary">{{ self.description() }}</p>
  {% for keys in sections %}
  <section class="article-section">
    <h2>{{ t(keys[0]) }}</h2>
    {% for key in keys[1:] %}
    <p>{{ t(key, **text_values) }}</p>
    {% endfor %}
  </section>
  {% endfor %}
</article>
<section class="card card-body">
  <h2>{{ t("support:contact.title") }}</h2>
  <p>{{ t("support:contact.description") }}</p>
  <a class="button" href="mailto:{{ support_email }}">{{ icon("mail") }}<bdi>{{ support_email }}</bdi></a>
</section>
{% endblock %}
