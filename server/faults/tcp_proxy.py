"""A loopback proxy that interrupts a connection without touching the server behind it."""

import selectors
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from benchmarks.stack import LOOPBACK_HOST

BUFFER_BYTES = 64 * 1024
POLL_INTERVAL_SECONDS = 0.1

# A host and port, or the path of a Unix socket.
Address = tuple[str, int] | str


def connect_to(address: Address) -> socket.socket:
    if isinstance(address, tuple):
        return socket.create_connection(address)
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(address)
    return connection


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = socket.SOMAXCONN

    def __init__(self, target: Address, port: int) -> None:
        super().__init__((LOOPBACK_HOST, port), ForwardingHandler)
        self.target = target
        self.port = self.server_address[1]
        self.is_refusing = False
        self.forwarding_event = Event()
        self.forwarding_event.set()

    @contextmanager
    def refuse_connections(self) -> Iterator[None]:
        """Close every open connection, and each new one, as a server that has crashed does."""
        self.is_refusing = True
        try:
            yield
        finally:
            self.is_refusing = False

    @contextmanager
    def pause_forwarding(self) -> Iterator[None]:
        """Accept connections, and deliver their data only after the block."""
        self.forwarding_event.clear()
        try:
            yield
        finally:
            self.forwarding_event.set()


class ForwardingHandler(BaseRequestHandler):
    server: TcpProxy

    def handle(self) -> None:
        if self.server.is_refusing:
            return
        with suppress(ConnectionError), connect_to(self.server.target) as upstream:
            self.forward_data({self.request: upstream, upstream: self.request})

    def forward_data(self, destination_by_source: dict[socket.socket, socket.socket]) -> None:
        # select() fails above 1,024 descriptors, which a paused proxy accumulates.
        selector = selectors.PollSelector()
        for source in destination_by_source:
            selector.register(source, selectors.EVENT_READ)
        while not self.server.is_refusing:
            sources = [key.fileobj for key, _ in selector.select(POLL_INTERVAL_SECONDS)]
            self.server.forwarding_event.wait()
            for source in sources:
                data = source.recv(BUFFER_BYTES)
                if not data or self.server.is_refusing:
                    return
                destination_by_source[source].sendall(data)


@contextmanager
def run_proxy(target: Address, port: int = 0) -> Iterator[TcpProxy]:
    with TcpProxy(target, port) as proxy:
        Thread(target=proxy.serve_forever).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
