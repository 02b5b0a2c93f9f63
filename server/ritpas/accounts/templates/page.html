<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Ritpas</title>
    <style>
      body { display: grid; min-height: 100vh; margin: 0; place-items: center; background: #0a2885; color: #ffffff; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 360px; padding: 24px; }
      h1 { margin: 8px 0; font-size: 26px; line-height: 1.2; }
      p { color: #cbd6ff; }
      a { display: block; margin: 24px 0; padding: 15px; border-radius: 16px; background: #b9f250; color: #06195a; font-weight: 600; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <svg width="56" height="56" viewBox="8 0 50 50" role="img" aria-label="Ritpas">
        <path d="M12 41V8h13a9.5 9.5 0 0 1 0 19h-3l8 8" fill="none" stroke="#b9f250" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
        <circle cx="37.5" cy="41" r="4" fill="#ffffff"/>
      </svg>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
