{% extends "layout.html" %}
{% macro multiline(text) %}{% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}{% endmacro %}
{% block preview %}{% if due_date %}Due {{ due_date | long_date }}. {% endif %}{{ instruction }}{% endblock %}
{% block content %}
{% if comment %}
<div class="note" style="margin:0 0 12px;padding:16px;background:#FEF3DC;border-radius:10px;">
<div class="warning" style="margin:0 0 4px;font-size:13px;font-weight:600;color:#92500A;">What is still needed</div>
<div dir="auto">{{ multiline(comment) }}</div>
</div>
{% endif %}
<div class="panel" style="padding:16px;background:#EDF1F6;border-radius:10px;">
<div dir="auto" style="font-size:17px;line-height:24px;font-weight:600;">{{ title }}</div>
{% if description %}
<div dir="auto" class="secondary" style="margin:8px 0 0;color:#566378;">{{ multiline(description) }}</div>
{% endif %}
<div style="margin:12px 0 0;font-size:14px;">
{% if due_date %}
<span class="secondary" style="color:#566378;">Due</span> <strong style="font-weight:600;">{{ due_date | long_date }}</strong>
{% else %}
<span class="secondary" style="color:#566378;">No due date</span>
{% endif %}
</div>
</div>
<p style="margin:20px 0 0;">{{ instruction }}</p>
{% if link_url %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:16px 0 0;">
<tr><td class="button" align="center" style="background:#006BC7;border-radius:10px;">
<a class="button" href="{{ link_url }}" style="display:block;padding:13px 16px;border-radius:10px;font-size:15px;line-height:22px;font-weight:600;color:#FFFFFF;text-decoration:none;">Open action item</a>
</td></tr>
</table>
{% endif %}
<p class="secondary" style="margin:16px 0 0;font-size:14px;line-height:20px;color:#566378;">{{ reply_hint }}</p>
{% endblock %}
