{% macro icon(name) %}
{% set paths = {
  "check": "m5 12.5 4.5 4.5L19 7.5",
  "flag": "M5 21V4h13l-2.5 4.5L18 13H5",
  "calendar": "M4 6h16v14H4zM4 10.5h16M8 3.5V6m8-2.5V6",
  "heart": "M12 20 4.8 12.8a4.7 4.7 0 0 1 7.2-6 4.7 4.7 0 0 1 7.2 6z",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 4.5V12l3 2",
  "reply": "M9 5 4 10l5 5M4 10h10a6 6 0 0 1 6 6v3",
  "link": "M9 7H7a5 5 0 0 0 0 10h2m6-10h2a5 5 0 0 1 0 10h-2M7.5 12H10m4 0h2.5",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{% endmacro %}

{% macro banner(tone, icon_name, heading, text) %}
<p class="banner {{ tone }}">{{ icon(icon_name) }}<span><strong>{{ heading }}</strong> {{ text }}</span></p>
{% endmacro %}

{% macro avatar(participant) %}
<span class="avatar" aria-hidden="true">{{ participant.initials }}</span>
{% endmacro %}

{% macro idea_card(idea) %}
<li class="idea {{ idea.participant.css_class }}">
  {{ avatar(idea.participant) }}
  <div class="grow">
    <p class="multiline" dir="auto">{{ idea.text }}</p>
    <p class="caption">{{ idea.participant.name }}</p>
  </div>
</li>
{% endmacro %}

{% macro unsent_idea(text) %}
<section class="card stack tight">
  <h2>Your idea wasn't added</h2>
  <p class="caption">Copy it so that you can pass it on.</p>
  <p class="multiline" dir="auto">{{ text }}</p>
</section>
{% endmacro %}
