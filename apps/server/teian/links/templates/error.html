{% extends "layout.html" %}
{% from "macros.html" import icon, unsent_idea %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="notice stack">
  {{ icon(icon_name) }}
  <h1>{{ heading }}</h1>
  <p class="secondary">{{ advice }}</p>
</section>
{% if unsent_text %}{{ unsent_idea(unsent_text) }}{% endif %}
{% endblock %}
