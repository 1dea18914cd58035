import json
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


def open_socket(live_server, **options):
    url = live_server.base_url.copy_with(scheme="ws", path="/ws")
    return connect(str(url), proxy=None, open_timeout=RECEIVE_TIMEOUT_SECONDS, **options)


@contextmanager
def open_authenticated_socket(live_server, session_token):
    with open_socket(live_server) as socket:
        socket.send(json.dumps({"sessionToken": session_token}))
        assert receive_message(socket)["type"] == "ready"
        yield socket


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as error:
        receive_message(socket)
    return error.value.rcvd.code
