{% extends "layout.html" %}
{% from "macros.html" import banner, icon %}
{% block title %}{{ item.title }}{% endblock %}
{% block page_kind %}Action item{% endblock %}
{% block content %}
{% set steps = {"todo": "To Do", "in_progress": "In Progress", "in_review": "In Review", "done": "Done"} %}
{% set current_index = (steps | list).index(item.status) %}
<section class="card stack">
  <p class="caption">{{ owner_name }} assigned this to you{% if assignment.name %}, {{ assignment.name }}{% endif %}</p>
  <h1 dir="auto">{{ item.title }}</h1>
  <ol class="steps {{ item.status }}" aria-label="Status">
    {% for label in steps.values() %}
    <li {% if loop.index0 <= current_index %}class="reached"{% endif %} {% if loop.index0 == current_index %}aria-current="step"{% endif %}>{{ label }}</li>
    {% endfor %}
  </ol>
  {% if item.description %}
  <p class="secondary multiline" dir="auto">{{ item.description }}</p>
  {% endif %}
  {% if item.due_date %}
  <p><span class="badge">{{ icon("calendar") }}Due {{ item.due_date | long_date }}</span></p>
  {% endif %}
</section>

<form id="answer" class="stack tight" method="post" action="{{ page_path }}#answer">
  {% if item.status == "done" %}
  {{ banner("success", "check", "All done", owner_name ~ " has accepted the work. Thank you!") }}
  {% elif item.status == "in_review" %}
  {{ banner("", "clock", "In review", owner_name ~ " is checking the work. You'll get an email if anything is missing.") }}
  {% elif assignment.work_finished_at %}
  {{ banner("success", "flag", "You've finished the work", owner_name ~ " will review it next.") }}
  {% else %}
  {% if is_sent_back %}
  {{ banner("warning", "reply", "Sent back to you", "The comments below say what is still needed.") }}
  {% elif assignment.receipt_confirmed_at %}
  {{ banner("success", "check", "You've got it", owner_name ~ " can see that. Come back here when the work is finished.") }}
  {% endif %}
  {% set needs_receipt = not assignment.receipt_confirmed_at and not is_sent_back %}
  {% if needs_receipt %}
  <button class="button" name="answer" value="receipt">{{ icon("check") }}I've got it</button>
  {% endif %}
  <button class="button {{ 'tinted' if needs_receipt }}" name="answer" value="work_finished">{{ icon("flag") }}Work finished</button>
  {% endif %}
</form>

{% if item.comments %}
<h2 class="section-title">Comments · {{ item.comments | length }}</h2>
<ol class="card stack">
  {% for comment in item.comments | reverse %}
  <li>
    <p class="multiline" dir="auto">{{ comment.text }}</p>
    <p class="caption">{{ owner_name }} · {{ comment.created_at.astimezone(time_zone) | short_date }}</p>
  </li>
  {% endfor %}
</ol>
{% endif %}
{% endblock %}
