<section class="card download">
  <div>
    <h2 class="title">Download Two Down</h2>
    <p class="secondary">Score your own Nassau. Presses open on their own, even with no signal.</p>
  </div>
  <div class="store-links">
    {% if app_store_id %}
    <a class="button" href="https://apps.apple.com/app/id{{ app_store_id }}">App Store</a>
    {% endif %}
    <a class="button" href="https://play.google.com/store/apps/details?id={{ app_id }}">Google Play</a>
  </div>
</section>
