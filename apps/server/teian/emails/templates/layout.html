{# Tables and inline styles, because Outlook and several webmail clients support nothing else. #}
{% set font = "font-family:Poppins,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;" %}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #121212 !important; }
  .card { background: #1E1E1E !important; border-color: #383838 !important; color: #FFFFFF !important; }
  .panel { background: #2A2A2A !important; }
  .note { background: #33270F !important; }
  .warning { color: #FBBF24 !important; }
  .secondary { color: #9AA8BC !important; }
  .primary { color: #4DA9F5 !important; }
  .button { background: #4DA9F5 !important; color: #0A0A0A !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F6F8FB;">
<div style="display:none;max-height:0;overflow:hidden;">{% block preview %}{% endblock %}</div>
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#F6F8FB;">
<tr><td align="center" style="padding:24px 16px;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;text-align:left;overflow-wrap:break-word;">
<tr><td class="primary" style="{{ font }}padding:0 4px 16px;font-size:22px;line-height:28px;font-weight:700;color:#006BC7;">Teian<span style="color:#00E8C6;">.</span></td></tr>
<tr><td class="card" style="{{ font }}padding:24px;background:#FFFFFF;border:1px solid #DCE2EA;border-radius:12px;font-size:15px;line-height:22px;color:#0A0A0A;">
<h1 style="margin:0 0 16px;font-size:20px;line-height:28px;font-weight:600;">{{ headline }}</h1>
{% block content %}{% endblock %}
</td></tr>
<tr><td class="secondary" style="{{ font }}padding:16px 4px 0;font-size:12px;line-height:18px;color:#566378;">{{ footer }}<br><br>Teian · Every idea heard. Every action done.</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
