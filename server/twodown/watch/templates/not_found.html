{% extends "watch/templates/notice.html" %}
{% set title = "Round not found" %}
{% set summary = "Check the 6-character code. If it’s right, the host has deleted the round." %}
