{% extends "legal/templates/document.html" %}
{% set title = "Terms of use" %}
{% set summary = "Two Down keeps score. It never holds, collects or pays out money." %}
{% block sections %}
<section>
  <h2>The service</h2>
  <p>These terms are between you and {{ operator_name }} (“we”). You agree to them by using the app or its watch pages. No account is needed.</p>
</section>
<section>
  <h2>Bets and settlements</h2>
  <p>Stakes, presses and settlements are a record of what your group agreed among yourselves. Whether and how you pay each other is up to you.</p>
  <p>Play for money only if you are old enough to and it is legal where you are. Check the card before you settle: the result is only as good as the scores and handicaps entered.</p>
</section>
<section>
  <h2>Two Down Live</h2>
  <ul>
    <li>Going live and posting Moments need a monthly or yearly subscription. Scoring, chat and watching are free.</li>
    <li>Apple or Google charges your store account the price shown before you confirm. The subscription renews automatically until you cancel.</li>
    <li>If you are eligible for the free trial, the first charge comes when the trial ends.</li>
    <li>Cancel at any time in your App Store or Google Play subscriptions. In the App Store, cancel at least 24 hours before the next period starts. You keep access until the period ends.</li>
    <li>Deleting the app or your data does not cancel a subscription.</li>
    <li>The store handles refunds, and a refund can end access at once.</li>
    <li>One subscription works on the {{ max_device_count }} devices that used it most recently.</li>
  </ul>
</section>
<section>
  <h2>What you post</h2>
  <p>Your messages, Moments and streams stay yours. You let us store and convert them, and show them to anyone who has the round’s code or link.</p>
  <p>We do not tolerate harassment, hate, sexual or violent content, anything unlawful, or anything you have no right to share. Film only people who agree to it.</p>
  <p>You can report a message or a Moment, and block its author. A round’s host can remove posts and mute people. We may remove content or refuse service to anyone who breaks these terms.</p>
</section>
<section>
  <h2>Availability and liability</h2>
  <p>Sharing and video depend on your connection, and live video runs some seconds behind play. The service is provided as it is, and may change or be interrupted.</p>
  <p>As far as the law allows, we are not liable for bets, lost rounds or lost video. Nothing here limits the rights that consumer law gives you.</p>
</section>
{% endblock %}
