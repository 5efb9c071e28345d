{% extends "watch/templates/base.html" %}
{% set side_a = snapshot.players | selectattr("team", "eq", "A") | join(" & ", "name") %}
{% set side_b = snapshot.players | selectattr("team", "eq", "B") | join(" & ", "name") %}
{% set title = side_a ~ " vs " ~ side_b %}
{% set summary = ("See the result at " if snapshot.status == "finished" else "Follow the match live at ") ~ snapshot.courseName ~ "." %}
{% set app_path = "r/" ~ snapshot.code %}
{% set tabs = ["Scorecard", "Presses", "Chat", "Moments", "Stream"] %}

{% block actions %}
<a class="button primary compact" href="twodown://{{ app_path }}">Open in app</a>
{% endblock %}

{% block main %}
<main class="round">
  <div class="round-heading">
    <h1 class="title truncated" id="course-name">{{ snapshot.courseName }}</h1>
    <span id="round-status"></span>
    <p class="caption" id="round-details">{{ title }}</p>
  </div>
  <div id="connection" role="status"></div>
  <div id="scoreboard"></div>
  <div class="round-main">
    <div id="result"></div>
    <noscript><p class="banner tone-gold">Turn on JavaScript to follow this round.</p></noscript>
    <div role="tablist" aria-label="Round">
      {% for tab in tabs %}
      <button role="tab" id="{{ tab | lower }}-tab" aria-controls="{{ tab | lower }}-panel">
        {{- tab }}<span class="tab-badge" id="{{ tab | lower }}-badge"></span>
      </button>
      {% endfor %}
    </div>
    {% for tab in tabs %}
    <div role="tabpanel" id="{{ tab | lower }}-panel" aria-labelledby="{{ tab | lower }}-tab" hidden></div>
    {% endfor %}
  </div>
  <div class="round-aside">
    <div id="standings"></div>
    {% include "watch/templates/download.html" %}
  </div>
  <div id="toasts" role="status"></div>
</main>
<script type="application/json" id="snapshot">{{ snapshot | tojson }}</script>
{% endblock %}
