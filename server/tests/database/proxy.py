"""A TCP proxy that simulates outages between the server and PostgreSQL."""

import select
import socket
import threading
from contextlib import suppress
from socketserver import ThreadingTCPServer

from dev.server_process import LOOPBACK_HOST, find_free_port

POLL_INTERVAL_SECONDS = 0.02


class ReusableAddressServer(ThreadingTCPServer):
    allow_reuse_address = True
    request_queue_size = 32


class DatabaseProxy:
    def __init__(self, upstream_host, upstream_port):
        self.port = find_free_port()
        # While true, connections are accepted and stay open, but no byte is forwarded.
        self.is_dropping_traffic = False
        self._upstream_host = upstream_host
        self._upstream_port = upstream_port
        self._server = None
        self._connection_generation = 0

    def start(self):
        self._server = ReusableAddressServer((LOOPBACK_HOST, self.port), self._forward_traffic)
        threading.Thread(target=self._server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()

    def stop(self):
        """Close all connections and reject new ones."""
        server, self._server = self._server, None
        if server:
            server.shutdown()
            server.server_close()

    def close_connections(self):
        """Close the open connections and keep accepting new ones."""
        self._connection_generation += 1

    def _forward_traffic(self, client, _client_address, _server):
        generation = self._connection_generation
        with self._connect_upstream() as upstream, suppress(ConnectionError):
            destinations = {client: upstream, upstream: client}
            while self._server and generation == self._connection_generation:
                readable_sockets, _, _ = select.select(destinations, [], [], POLL_INTERVAL_SECONDS)
                for source in readable_sockets:
                    chunk = source.recv(65536)
                    if not chunk:
                        return
                    if not self.is_dropping_traffic:
                        destinations[source].sendall(chunk)

    def _connect_upstream(self):
        # libpq reports the directory of a Unix socket as the host.
        if not self._upstream_host.startswith("/"):
            return socket.create_connection((self._upstream_host, self._upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._upstream_host}/.s.PGSQL.{self._upstream_port}")
        return upstream
