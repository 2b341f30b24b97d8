{% extends "layout.html" %}
{% from "macros.html" import idea_card %}
{% block title %}{{ report.title }}{% endblock %}
{% block page_kind %}Brainstorming report{% endblock %}
{% block content %}
<section class="card stack">
  <p class="row">
    {% if report.status == "complete" %}
    <span class="badge success">Complete</span>
    {% else %}
    <span class="badge warning">Draft</span>
    {% endif %}
    <span class="caption">{{ report.session_date | short_date }}{% if report.facilitator_name %} · Led by {{ report.facilitator_name }}{% endif %}</span>
  </p>
  <h1 dir="auto">{{ report.title }}</h1>
  {% if report.problem %}
  <p class="secondary multiline" dir="auto">{{ report.problem }}</p>
  {% endif %}
  {% if idea_groups %}
  <div class="contribution-bar" aria-hidden="true">
    {% for participant in participants if participant.idea_count %}<span class="{{ participant.css_class }}"></span>{% endfor %}
  </div>
  {% endif %}
  {% if participants %}
  <ul class="legend row" aria-label="Participants">
    {% for participant in participants %}
    <li class="{{ participant.css_class }}">{{ participant.name }}</li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
{% for label, ideas in idea_groups %}
<h2 class="section-title">{{ label }} · {{ ideas | length }}</h2>
<ol class="stack tight">
  {% for idea in ideas %}{{ idea_card(idea) }}{% endfor %}
</ol>
{% else %}
<p class="notice secondary">No ideas yet. Come back once the brainstorm has started.</p>
{% endfor %}
{% endblock %}
