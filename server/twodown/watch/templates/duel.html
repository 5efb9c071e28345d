{% extends "watch/templates/notice.html" %}
{% set title = "Your group is challenged" %}
{% set summary = "Play a Nassau against another group, whatever your tee time. Join the duel in the app." %}
{% set app_path = "d/" ~ code %}
{% block action %}
<section class="card">
  <h2 class="overline">Duel code</h2>
  <p class="code">{{ code }}</p>
  <a class="button primary" href="twodown://{{ app_path }}">Open in app</a>
</section>
{% endblock %}
