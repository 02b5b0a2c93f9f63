"""Connection options for Redis calls that a request waits for."""

# Requests succeed without Redis, so an unreachable server must fail fast.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
