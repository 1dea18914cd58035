"""The counterpart of the gateways that speak HTTP, started on a free loopback port."""

import json
import threading
from contextlib import contextmanager
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from dev.stack.processes import LOOPBACK_HOST, POLL_INTERVAL_SECONDS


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
