{# Mail clients drop style sheets and the attributes of <html>: hence tables and inline styles. #}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F9FAFB">
  <table role="presentation" dir="{{ direction }}" align="center" width="100%" cellpadding="0" cellspacing="0"
         style="max-width:520px;font:16px/24px Poppins,Vazirmatn,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#4B5563;word-break:break-word">
    <tr>
      <td style="padding:24px 28px;border-radius:24px 24px 0 0;background:{{ content.accent_color }};color:#FFFFFF;font-size:22px;font-weight:700">Damla</td>
    </tr>
    <tr>
      <td style="padding:28px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0;color:#111827;font-size:22px;line-height:30px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin:12px 0 0;white-space:pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if content.location %}
        <p style="margin:20px 0 0;padding:14px 16px;border-radius:16px;background:#F3F4F6">
          <strong dir="auto" style="color:#111827">{{ content.location.name }}</strong><br>
          <span dir="auto">{{ content.location.address }}</span>
        </p>
        {% endif %}
        {% if content.action %}
        <a href="{{ content.action.url }}"
           style="display:block;margin-top:24px;padding:14px 20px;border-radius:16px;background:{{ content.accent_color }};color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ content.action.label }}</a>
        {% endif %}
        {% if content.code %}
        <p style="margin:24px 0 8px;font-size:14px;line-height:20px;text-align:center">{{ content.code.label }}</p>
        <p dir="ltr" style="margin:0;padding:14px;border-radius:16px;background:#F0EFFF;color:#5243C9;font-size:30px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">{{ content.code.value }}</p>
        {% endif %}
        {% if content.footnote %}
        <p style="margin:24px 0 0;color:#6B7280;font-size:14px;line-height:20px">{{ content.footnote }}</p>
        {% endif %}
        {% if content.footnote_link %}
        <p style="margin:8px 0 0;font-size:14px"><a href="{{ content.footnote_link.url }}" style="color:#5243C9">{{ content.footnote_link.label }}</a></p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:20px;color:#6B7280;font-size:12px;text-align:center">{{ t("brand:slogan") }}</td>
    </tr>
  </table>
</body>
</html>
