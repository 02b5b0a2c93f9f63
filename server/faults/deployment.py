"""An API, a worker, beat and the simulators of dev/, with a proxy on every connection."""

import json
import subprocess
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import httpx
from sqlalchemy import make_url

from benchmarks.stack import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    Server,
    Stack,
    find_free_port,
    wait_until_ready,
)
from faults.tcp_proxy import Address, TcpProxy, run_proxy
from ritpas.core.database import db

DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
API_WORKER_COUNT = 2
DEFAULT_REDIS_PORT = 6379


def get_postgres_address() -> Address:
    with db.engine.connect() as connection:
        info = connection.connection.driver_connection.info
        is_unix_socket = info.host.startswith("/")
        return f"{info.host}/.s.PGSQL.{info.port}" if is_unix_socket else (info.host, info.port)


def build_proxied_url(url: str, proxy: TcpProxy) -> str:
    proxied_url = make_url(url).set(host=LOOPBACK_HOST, port=proxy.port)
    return proxied_url.render_as_string(hide_password=False)


class Deployment:
    """This process's own database session does not go through a proxy."""

    def __init__(self, stack: Stack) -> None:
        self._stack = stack
        redis_url = urlsplit(stack.environment["REDIS_URL"])
        redis_address = (redis_url.hostname, redis_url.port or DEFAULT_REDIS_PORT)
        self.redis_proxy = stack.exit_stack.enter_context(run_proxy(redis_address))
        self.postgres_proxy = stack.exit_stack.enter_context(run_proxy(get_postgres_address()))
        for name, proxy in (("REDIS_URL", self.redis_proxy), ("DATABASE_URL", self.postgres_proxy)):
            stack.environment[name] = build_proxied_url(stack.environment[name], proxy)

        http_url = f"http://{LOOPBACK_HOST}:{find_free_port()}"
        smtp_url = f"smtp://{LOOPBACK_HOST}:{find_free_port()}"
        self.providers_proxy = self._start_url_proxy(stack.providers_url, http_url)
        self.smtp_proxy = self._start_url_proxy(stack.environment["SMTP_URL"], smtp_url)
        self.simulators = self._start_simulators(http_url, smtp_url)

        self.start_worker()
        stack.start_beat()
        self.api = stack.start_api(API_WORKER_COUNT)
        self.webhooks_proxy = self._start_url_proxy(stack.environment["PUBLIC_URL"], self.api.url)

    def start_worker(self) -> None:
        self.worker: subprocess.Popen[bytes] = self._stack.start_worker()

    def read_provider_records(self, simulator_name: str) -> dict[str, Any]:
        return json.loads(Path(self._stack.directory, f"{simulator_name}.json").read_text())

    def _start_url_proxy(self, url: str, target_url: str) -> TcpProxy:
        target = (LOOPBACK_HOST, urlsplit(target_url).port)
        return self._stack.exit_stack.enter_context(run_proxy(target, urlsplit(url).port))

    def _start_simulators(self, http_url: str, smtp_url: str) -> httpx.Client:
        process = self._stack.start_command(
            "node",
            str(DEV_DIRECTORY / "simulators" / "start.mjs"),
            SIMULATORS_URL=self._stack.providers_url,
            SIMULATORS_PORT=str(urlsplit(http_url).port),
            SIMULATORS_STATE_DIRECTORY=str(self._stack.directory),
            SMTP_URL=smtp_url,
        )
        server = Server(http_url, process)
        wait_until_ready(server)
        return self._stack.create_client(server)
