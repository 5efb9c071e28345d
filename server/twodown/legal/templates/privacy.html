{% extends "legal/templates/document.html" %}
{% set title = "Privacy policy" %}
{% set summary = "No account, no ads and no tracking. We keep what a round needs, and you can delete it from Settings." %}
{% block sections %}
<section>
  <h2>What we store</h2>
  <p>{{ operator_name }} (“we”) stores the following to run the service, and sells none of it.</p>
  <ul>
    <li><strong>Rounds and duels:</strong> the course, players’ names and handicaps, stakes, scores, who changed each score, and the settlement.</li>
    <li><strong>What you post:</strong> your display name, chat messages, Moments and live video, with sound. Location tags are removed from video before anyone can watch it.</li>
    <li><strong>Your device:</strong> a random id, and a one-way hash of an id from your phone, so that a mute outlasts a reinstall. A browser gets a random id when you chat.</li>
    <li><strong>Your subscription:</strong> the store’s purchase id, your plan and its dates. We never see your payment details.</li>
    <li><strong>Reports:</strong> a copy of the message or caption that was reported and its author’s name, which is emailed to us.</li>
  </ul>
  <p>Your network address is used briefly to limit abuse. The app does not read your location, contacts or photos, and uses the camera and microphone only on the recording and live screens.</p>
</section>
<section>
  <h2>Who can see it</h2>
  <ul>
    <li>Anyone with a round’s code or link can see its names, scores, stakes, chat, Moments and stream. Share it only with people you want watching.</li>
    <li>In a duel, the other group sees your players’ names, handicaps and scores.</li>
    <li>Apple or Google handles the subscription, and we ask them to confirm it.</li>
    <li>When the app crashes, Google’s Firebase Crashlytics receives where in the code it failed, your phone’s model and system version, and an installation id. We add no names, messages or scores.</li>
  </ul>
</section>
<section>
  <h2>How long we keep it</h2>
  <p>A round, with its chat and Moments, stays until its host deletes it. Live video is not kept as a recording: it is deleted after the stream ends.</p>
</section>
<section>
  <h2>Deleting your data</h2>
  <p><strong>Settings, Delete my data</strong> removes your device from our server, with the rounds you host and your messages and Moments in other rounds.</p>
  <p>Your name and scores on another host’s card stay part of that round. We also keep the store’s purchase record, no longer linked to your device, a mute until its round is deleted, and any report that has already been emailed to us.</p>
  <p>Write to us for a copy of your data, or to correct or remove anything that you cannot reach from the app.</p>
</section>
<section>
  <h2>Children</h2>
  <p>Two Down is made for adults, and we do not knowingly collect children’s data.</p>
</section>
{% endblock %}
