{% extends "watch/templates/base.html" %}
{% block main %}
<main class="legal">
  <h1>{{ title }}</h1>
  <p class="legal-summary">{{ summary }}</p>
  {% block sections %}{% endblock %}
  <section>
    <h2>Contact</h2>
    <p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. Changes to this page apply from the day they are published here.</p>
  </section>
</main>
{% endblock %}
