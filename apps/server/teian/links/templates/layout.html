<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Teian</title>
  <link rel="icon" href="{{ static_path }}/logo.svg">
  <link rel="stylesheet" href="{{ static_path }}/theme.css">
  <link rel="stylesheet" href="{{ static_path }}/components.css">
  <link rel="stylesheet" href="{{ static_path }}/forms.css">
  {% if participants is defined %}
  <style nonce="{{ style_nonce }}">
    {% for participant in participants %}
    .{{ participant.css_class }} { --participant: {{ participant.color }}; --on-participant: {{ participant.text_color }}; --idea-count: {{ participant.idea_count }}; }
    {% endfor %}
  </style>
  {% endif %}
</head>
<body>
  <header>
    <div>
      <img src="{{ static_path }}/logo.svg" alt="" width="32" height="32">
      <strong>Teian</strong>
      <span class="caption">{% block page_kind %}{% endblock %}</span>
    </div>
  </header>
  <main class="stack">
    {% block content %}{% endblock %}
  </main>
  <footer class="caption">Every idea heard. Every action done.</footer>
</body>
</html>
