import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Lock, Thread

BUFFER_SIZE = 65536


def close_connection(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def copy_stream(source, target):
    with suppress(OSError):
        while data := source.recv(BUFFER_SIZE):
            target.sendall(data)
    close_connection(target)


class TcpRelay(ThreadingTCPServer):
    """Forwards loopback connections to `target_address`, except during an outage."""

    daemon_threads = True

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), BaseRequestHandler)
        self.port = self.server_address[1]
        self._target_address = target_address
        self._connections = []
        self._is_available = True
        self._lock = Lock()

    def finish_request(self, connection, _client_address):
        with self._lock:
            if not self._is_available:
                return
            self._connections.append(connection)
        with socket.create_connection(self._target_address) as target:
            Thread(target=copy_stream, args=(target, connection), daemon=True).start()
            copy_stream(connection, target)

    @contextmanager
    def simulate_outage(self):
        """Close every connection, and close new ones at once, as a restarting server does."""
        with self._lock:
            self._is_available = False
            while self._connections:
                close_connection(self._connections.pop())
        try:
            yield
        finally:
            self._is_available = True


@contextmanager
def run_relay(target_address):
    with TcpRelay(target_address) as relay:
        Thread(target=relay.serve_forever, daemon=True).start()
        try:
            yield relay
        finally:
            relay.shutdown()
