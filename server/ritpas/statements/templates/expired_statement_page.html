{% extends "page.html" %}
{% block content %}
  {% if locale == "nl" %}
    <h1>Deze link is verlopen</h1>
    <p>Vraag het overzicht opnieuw aan in de app, bij Transacties.</p>
    <a href="ritpas://">Open Ritpas</a>
  {% else %}
    <h1>This link has expired</h1>
    <p>Request the statement again in the app, under Transactions.</p>
    <a href="ritpas://">Open Ritpas</a>
  {% endif %}
{% endblock %}
