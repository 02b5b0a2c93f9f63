"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the worker count."""

import ctypes
import platform

# Parameter numbers of mallopt(3).
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
MALLOC_THRESHOLD_BYTES = 1024 * 1024

wsgi_app = "ritpas.wsgi:app"
worker_class = "gevent"
worker_connections = 2000
graceful_timeout = 20
# Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
keepalive = 75
# Its default path is the same for every instance of a machine.
control_socket_disable = True


def on_starting(_server: object) -> None:
    """Make the workers return large buffers to the system.

    glibc otherwise raises both thresholds after the first 19 MiB password hash, and a worker then
    keeps the memory of every hash and upload.
    """
    if platform.libc_ver()[0] == "glibc":
        for parameter in (M_TRIM_THRESHOLD, M_MMAP_THRESHOLD):
            ctypes.CDLL(None).mallopt(parameter, MALLOC_THRESHOLD_BYTES)
