{# A page sets `title` and `summary`, and `app_path` if the app can open it. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }} · Two Down</title>
  <meta name="description" content="{{ summary }}">
  <meta property="og:site_name" content="Two Down">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ summary }}">
  <meta property="og:image" content="{{ public_url }}/static/link-preview.png">
  <meta name="twitter:card" content="summary_large_image">
  {% if app_path is defined %}
  <meta property="og:url" content="{{ public_url }}/{{ app_path }}">
  <meta name="robots" content="noindex">
  {% if app_store_id %}
  <meta name="apple-itunes-app" content="app-id={{ app_store_id }}, app-argument={{ public_url }}/{{ app_path }}">
  {% endif %}
  {% endif %}
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/style.css">
  <script type="module" src="/static/watch.js"></script>
</head>
<body>
  <header class="top-bar">
    <a class="brand" href="/"><img src="/static/icon.svg" alt="" width="32" height="32">Two Down</a>
    <span id="theme"></span>
    {% block actions %}{% endblock %}
  </header>
  {% block main %}{% endblock %}
  <footer class="site-footer caption">
    <a href="/terms">Terms</a>
    <a href="/privacy">Privacy</a>
  </footer>
</body>
</html>
