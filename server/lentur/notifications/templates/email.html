{# Mail clients need tables and inline styles. #}
{% set heading_font = "font-family:Montserrat,Helvetica,Arial,sans-serif;font-weight:700" %}
{% set caption_style = "font-size:13px;line-height:18px;color:#666666" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;background:#F0F0F0;color:#111111;font-family:Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:23px">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;overflow-wrap:break-word">
    <tr>
      <td style="padding:24px 24px 28px;background:#111111;color:#FFFFFF">
        <img src="cid:logo" width="32" height="32" alt="" style="vertical-align:middle">
        <span style="{{ heading_font }};padding-left:6px;font-size:20px;letter-spacing:0.5px;vertical-align:middle">LENTUR</span>
        <h1 style="{{ heading_font }};margin:28px 0 0;font-size:26px;line-height:32px">{{ heading }}</h1>
      </td>
    </tr>
    <tr>
      <td style="padding:8px 24px 28px;background:#FFFFFF">
        {% for paragraph in paragraphs %}
        <p style="margin:16px 0 0">{{ paragraph }}</p>
        {% endfor %}
        {% if highlighted_code %}
        <p style="{{ heading_font }};margin:24px 0 0;padding:20px 0;border-radius:8px;background:#F0F0F0;font-size:32px;line-height:40px;letter-spacing:6px;text-align:center">{{ highlighted_code }}</p>
        {% endif %}
        {% if ticket_caption %}
        <div style="margin-top:24px;padding:12px 12px 20px;border:1px solid #E4E4E4;border-radius:12px;text-align:center">
          <img src="cid:ticket" width="222" height="222" alt="QR">
          <div style="{{ caption_style }}">{{ ticket_caption }}</div>
        </div>
        {% endif %}
        {% if details %}
        <table width="100%" cellpadding="0" cellspacing="0" style="margin-top:16px;table-layout:fixed">
          {% for label, value in details %}
          <tr>
            <th scope="row" width="36%" align="left" valign="top" style="{{ heading_font }};padding:16px 12px 12px 0;border-bottom:1px solid #E4E4E4;color:#666666;font-size:11px;line-height:16px;letter-spacing:1.2px;text-transform:uppercase">{{ label }}</th>
            <td valign="top" style="padding:12px 0;border-bottom:1px solid #E4E4E4;font-weight:500">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
        {% if button %}
        <a href="{{ button[1] }}" style="display:block;margin-top:24px;padding:15px 20px;border-radius:3px;background:#111111;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ button[0] }}</a>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="{{ caption_style }};padding:20px 24px 32px">{{ footnote or "" }}</td>
    </tr>
  </table>
</body>
</html>
