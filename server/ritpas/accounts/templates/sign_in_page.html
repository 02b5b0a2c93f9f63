{% extends "page.html" %}
{% block content %}
  {% if locale == "nl" %}
    <h1>Ga verder in de app</h1>
    <p>Tik op de knop om in te loggen bij Ritpas.</p>
    <a href="{{ app_url }}">Open Ritpas</a>
    <p>Gebeurt er niets? Open de e-mail op de telefoon waarop Ritpas staat.</p>
  {% else %}
    <h1>Continue in the app</h1>
    <p>Tap the button to sign in to Ritpas.</p>
    <a href="{{ app_url }}">Open Ritpas</a>
    <p>Nothing happens? Open the e-mail on the phone that has Ritpas installed.</p>
  {% endif %}
{% endblock %}
