{% extends "watch/templates/notice.html" %}
{% set title = "Too many tries" %}
{% set summary = "A lot of wrong codes came from this network. Try again in a few minutes." %}
