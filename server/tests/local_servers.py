"""Counterparts of the real gateways, started on free loopback ports."""

import json
import socket
import subprocess
import threading
import time
from contextlib import contextmanager
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_result, timeout_seconds=60):
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {timeout_seconds} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


class RedisServer:
    """A redis-server process. `stop` and `start` simulate an outage on the same port."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}/0"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        self._process = subprocess.Popen(
            ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""],
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: is_port_open(self.port))

    def stop(self):
        self._process.kill()
        self._process.wait()


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    parameters: dict[str, str]
    """The query string's and the form's fields."""


class JsonRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        form = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        self.server.requests.append(RecordedRequest(url.path, dict(parse_qsl(url.query or form))))
        status_code, body = self.server.responses[url.path]
        self.send_response(status_code)
        self.end_headers()
        if body is not None:
            self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()


class JsonServer(ThreadingHTTPServer):
    """Answers each path with the response that the test set, and records the requests."""

    def __init__(self):
        super().__init__((LOOPBACK_HOST, 0), JsonRequestHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}"
        self.requests = []
        self.responses = {}

    def set_response(self, path, body, status_code=200):
        self.responses[path] = (status_code, body)


@contextmanager
def run_json_server():
    with JsonServer() as server:
        threading.Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield server
        finally:
            server.shutdown()
