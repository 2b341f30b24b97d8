{% extends "layout.html" %}
{% from "macros.html" import avatar, banner, icon, idea_card, unsent_idea %}
{% block title %}{{ report.title }}{% endblock %}
{% block page_kind %}Brainstorm{% endblock %}
{% block content %}
<section class="card stack tight">
  <h1 dir="auto">{{ report.title }}</h1>
  {% if report.problem %}
  <p class="secondary multiline" dir="auto">{{ report.problem }}</p>
  {% endif %}
</section>
{{ banner("success", "heart", "No idea is criticized", "Write down whatever comes to mind.") }}

{% if contributor %}
{# The fragment puts the focus back in the field after the redirect. #}
<form class="card stack tight" method="post" action="{{ page_path }}#text">
  <div class="row {{ contributor.css_class }}">
    {{ avatar(contributor) }}
    <strong class="grow">{{ contributor.name }}</strong>
    <a class="text-link" href="{{ page_path }}">Not you?</a>
  </div>
  <input type="hidden" name="participant_id" value="{{ contributor.id }}">
  <input type="hidden" name="form_id" value="{{ form_id }}">
  <label for="text">Your idea</label>
  <textarea id="text" name="text" rows="3" dir="auto" required aria-describedby="text-feedback" aria-invalid="{{ 'true' if error else 'false' }}">{{ text }}</textarea>
  {% if error %}
  <p id="text-feedback" class="field-error" role="alert">{{ error }}</p>
  {% elif is_idea_added %}
  <p id="text-feedback" class="field-success" role="status">{{ icon("check") }}Idea added. What else?</p>
  {% else %}
  <p id="text-feedback" class="caption">One idea at a time, up to {{ max_idea_length }} characters.</p>
  {% endif %}
  {% if report.sections %}
  <label for="section_label">Section</label>
  <select id="section_label" name="section_label">
    <option value="">No section</option>
    {% for label in report.sections %}
    <option value="{{ label }}" {% if label == section_label %}selected{% endif %}>{{ label }}</option>
    {% endfor %}
  </select>
  {% endif %}
  <button class="button">Add idea</button>
</form>
{% if ideas %}
<h2 class="section-title">Your ideas · {{ ideas | length }}</h2>
<ol class="stack tight">
  {% for idea in ideas | reverse %}{{ idea_card(idea) }}{% endfor %}
</ol>
{% endif %}

{% else %}
{% if error %}
<p class="field-error" role="alert">{{ error }}</p>
{% endif %}
{% if text %}{{ unsent_idea(text) }}{% endif %}
<h2 class="section-title">Pick your name</h2>
{% if participants %}
<ul class="participant-options">
  {% for participant in participants %}
  <li>
    <a class="participant-option {{ participant.css_class }}" href="{{ page_path }}?participant={{ participant.id }}">{{ avatar(participant) }}<span>{{ participant.name }}</span></a>
  </li>
  {% endfor %}
</ul>
{% endif %}
<p class="secondary">Don't see your name? Ask {{ report.facilitator_name or "the facilitator" }} to add you, then <a href="{{ page_path }}">refresh the list</a>.</p>
{% endif %}
{% endblock %}
