<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title required %}{% endblock %} · Damla</title>
  <meta name="description" content="{% block description %}{{ t('brand:slogan') }}{% endblock %}">
  <meta name="robots" content="{% block robots %}noindex{% endblock %}">
  <meta name="theme-color" content="#5B4DFF" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#2F2794" media="(prefers-color-scheme: dark)">
  <meta property="og:site_name" content="Damla">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ self.description() }}">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:image" content="{% block preview_image %}{{ public_url }}/static/link-preview.png{% endblock %}">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="icon" href="/static/logo.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/layout.css">
  <link rel="stylesheet" href="/static/components.css">
  {% block head %}{% endblock %}
</head>
<body>
  {% block header %}
  <header class="site-header"><a href="/?lang={{ language }}"><img src="/static/logo.svg" alt="" width="44" height="44">Damla</a></header>
  {% endblock %}
  <main>
    {% block content required %}{% endblock %}
  </main>
  <footer class="site-footer">
    <p>{{ t("brand:slogan") }}</p>
    <nav aria-label="{{ t('website:siteLinks') }}">
      <a href="/verify?lang={{ language }}">{{ t("website:verify.lookup") }}</a>
      <a href="/support?lang={{ language }}">{{ t("support:title") }}</a>
      <a href="/privacy?lang={{ language }}">{{ t("privacy:title") }}</a>
      <a href="/terms?lang={{ language }}">{{ t("terms:title") }}</a>
      <a href="/delete-account?lang={{ language }}">{{ t("deletion:title") }}</a>
    </nav>
    <nav class="language-links" aria-label="{{ t('website:language') }}">
      {% for code, name in language_names.items() %}
      <a href="?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name | capitalize }}</a>
      {% endfor %}
    </nav>
  </footer>
</body>
</html>
