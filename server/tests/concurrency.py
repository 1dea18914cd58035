"""Helpers for tests of races, which need a real server and real threads."""

import socket
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import uvicorn

LISTEN_BACKLOG = 1024


@contextmanager
def serve_app(app):
    """Run `app` in uvicorn on a free loopback port, and yield its base URL."""
    server = uvicorn.Server(
        uvicorn.Config(app, log_config=None, access_log=False, timeout_keep_alive=60)
    )
    with socket.create_server(("127.0.0.1", 0), backlog=LISTEN_BACKLOG) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            yield base_url
        finally:
            server.should_exit = True
            thread.join()


def run_concurrently(function, arguments):
    """Call `function` with each argument at the same moment, and return the results in order."""
    arguments = list(arguments)
    barrier = threading.Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
