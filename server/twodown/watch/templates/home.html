{% extends "watch/templates/notice.html" %}
{% set title = "Follow a Nassau live" %}
{% set summary = "Every hole, press and payout as it happens. No account needed." %}
