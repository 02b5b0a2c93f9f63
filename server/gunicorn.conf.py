"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

wsgi_app = "ritpas.wsgi:app"
worker_class = "gevent"
worker_connections = 2000
graceful_timeout = 20
# Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
keepalive = 75
# Its default path is the same for every instance of a machine.
control_socket_disable = True
