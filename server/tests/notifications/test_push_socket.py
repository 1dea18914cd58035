import gc
import json
from contextlib import ExitStack
from unittest.mock import Mock

import pytest
from sqlalchemy import event, text

from damla.accounts.cookies import SESSION_COOKIE_NAME
from damla.notifications import push_socket
from damla.notifications.schemas import ChangeMessage, PushMessage
from damla.notifications.service import publish_change
from dev.stack.processes import wait_until
from tests.accounts.factories import build_bearer_headers, create_session_token, create_user
from tests.notifications.factories import create_notification
from tests.notifications.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_close_code,
    receive_message,
)


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def token(session, user):
    return create_session_token(session, user)


def open_socket_with_cookie(live_server, token, origin):
    headers = {"Cookie": f"{SESSION_COOKIE_NAME}={token}"}
    return open_socket(live_server, origin=origin, additional_headers=headers)


def test_pushed_notification_equals_inbox_item(live_server, session, user, token):
    with open_authenticated_socket(live_server, token) as socket:
        create_notification(session, [user], title="Sahil temizliği")

        inbox = live_server.get("/notifications", headers=build_bearer_headers(token)).json()
        assert [receive_message(socket) | {"isRead": False}] == inbox["items"]


def test_socket_receives_only_changes_of_its_user(live_server, session, user, token):
    with open_authenticated_socket(live_server, token) as socket:
        publish_change(session, [create_user(session).id], ["certificates"])
        publish_change(session, [user.id], ["listings"])
        session.commit()

        message = PushMessage.model_validate(receive_message(socket)).root
        assert message == ChangeMessage(tags=["listings"], item_id=None)


def test_unknown_token_closes_socket_as_unauthenticated(live_server):
    with open_socket(live_server) as socket:
        socket.send(json.dumps({"sessionToken": "unknown"}))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "first_message", ["text", "{}", '{"sessionToken": 1}', '{"sessionToken": "\\ud800"}', b"\xff"]
)
def test_malformed_first_message_closes_socket(live_server, first_message):
    with open_socket(live_server) as socket:
        socket.send(first_message)

        assert receive_close_code(socket) == 1008


def test_socket_without_first_message_times_out(live_server, monkeypatch):
    monkeypatch.setattr(push_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with open_socket(live_server) as socket:
        assert receive_close_code(socket) == 1008


def test_cookie_authenticates_panel(live_server, settings, token):
    with open_socket_with_cookie(live_server, token, settings.panel_url) as socket:
        assert receive_message(socket) == {"type": "ready", "heartbeatIntervalSeconds": 25}


@pytest.mark.parametrize("origin", ["https://other.example", None])
def test_cookie_is_ignored_for_other_origin(live_server, token, monkeypatch, origin):
    monkeypatch.setattr(push_socket, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with open_socket_with_cookie(live_server, token, origin) as socket:
        assert receive_close_code(socket) == 1008


def test_idle_socket_receives_heartbeat(live_server, token, monkeypatch):
    monkeypatch.setattr(push_socket, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    with open_authenticated_socket(live_server, token) as socket:
        assert receive_message(socket) == {"type": "heartbeat"}


def test_signed_out_socket_closes_without_later_notification(live_server, session, user, token):
    with open_authenticated_socket(live_server, token) as socket:
        live_server.delete("/auth/session", headers=build_bearer_headers(token)).raise_for_status()
        create_notification(session, [user])

        assert receive_close_code(socket) == 4401


def test_sign_out_keeps_socket_of_other_session(live_server, session, user, token):
    with open_authenticated_socket(live_server, create_session_token(session, user)) as socket:
        live_server.delete("/auth/session", headers=build_bearer_headers(token)).raise_for_status()
        create_notification(session, [user])

        assert receive_message(socket)["type"] == "listing_cancelled"


def test_open_sockets_hold_no_database_connection(live_server, app, settings, token):
    with ExitStack() as stack:
        for _ in range(settings.database_pool_size + 1):
            stack.enter_context(open_authenticated_socket(live_server, token))

        assert app.state.async_engine.pool.checkedout() == 0


def test_disconnect_during_authentication_keeps_database_connection(
    live_server, app, session, gateways, user, token
):
    engine, on_execute, on_commit = app.state.async_engine.sync_engine, Mock(), Mock()
    with open_authenticated_socket(live_server, token):
        event.listen(engine, "before_cursor_execute", on_execute)
        event.listen(engine, "commit", on_commit)
        session.execute(text("LOCK TABLE user_sessions"))
        gateways.push.reauthenticate(user.id)
        wait_until(lambda: on_execute.called)
    live_server.get("/health/live")

    session.commit()

    assert wait_until(lambda: on_commit.called, timeout_seconds=10)


def test_disconnect_during_sign_out_logs_no_error(
    live_server, app, session, gateways, user, token, caplog
):
    pool = app.state.async_engine.pool
    with open_authenticated_socket(live_server, token):
        session.execute(text("LOCK TABLE user_sessions; DELETE FROM user_sessions"))
        gateways.push.reauthenticate(user.id)
        wait_until(pool.checkedout)
    live_server.get("/health/live")

    session.commit()
    wait_until(lambda: pool.checkedout() == 0)
    live_server.get("/health/live")
    # asyncio logs a task's unretrieved exception when the task is collected.
    gc.collect()

    assert [record.message for record in caplog.records if record.levelname == "ERROR"] == []


def test_http_request_is_told_to_upgrade(client):
    response = client.get("/ws")

    assert (response.status_code, response.headers["Upgrade"]) == (426, "websocket")
