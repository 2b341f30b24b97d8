{% extends "layout.html" %}
{% block preview %}{{ instruction }}{% endblock %}
{% block content %}
<p style="margin:0 0 16px;">{{ instruction }}</p>
<div class="panel" style="padding:20px 8px;background:#EDF1F6;border-radius:10px;text-align:center;font-size:28px;line-height:36px;font-weight:700;letter-spacing:4px;">{{ code }}</div>
<p class="secondary" style="margin:16px 0 0;font-size:14px;color:#566378;">It works once and expires in 10 minutes. Don't share it with anyone.</p>
{% endblock %}
