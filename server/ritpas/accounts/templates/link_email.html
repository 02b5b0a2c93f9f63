<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f6fc; color: #0b1533; font: 16px/1.5 -apple-system, Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 28px; border-radius: 18px 18px 0 0; background: #0a2885; color: #ffffff; font-size: 26px; font-weight: 700">
          Ritpas<span style="color: #b9f250">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 12px 28px; border-radius: 0 0 18px 18px; background: #ffffff">
          <p style="font-size: 21px; font-weight: 700">{{ greeting }}</p>
          <p>{{ content.body }}</p>
          <p style="margin: 24px 0">
            <a href="{{ url }}" style="display: block; padding: 15px; border-radius: 16px; background: #0a2885; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ content.button_label }}</a>
          </p>
          <p style="color: #566084; font-size: 13px">{{ content.footnote }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
