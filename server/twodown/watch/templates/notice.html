{% extends "watch/templates/base.html" %}
{% block main %}
<main class="notice">
  <div class="empty-state">
    <img src="/static/icon.svg" alt="" width="68" height="68">
    <h1 class="title">{{ title }}</h1>
    <p class="secondary">{{ summary }}</p>
  </div>
  {% block action %}
  <form class="card" action="/">
    <label class="overline" for="code">Round code</label>
    <div class="code-form">
      <input class="field code" id="code" name="code" value="{{ typed_code | default('') }}" required autocomplete="off" autocapitalize="characters" spellcheck="false">
      <button class="button primary">Watch</button>
    </div>
  </form>
  {% endblock %}
  {% include "watch/templates/download.html" %}
</main>
{% endblock %}
