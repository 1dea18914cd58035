"""What `SessionDep` and `run_in_transaction` both guarantee, and how they isolate each other."""

import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from fastapi import Request
from fastapi.testclient import TestClient
from sqlalchemy import event, func, select, text

from damla.accounts.models import User
from damla.core.dependencies import SessionDep, run_in_transaction
from damla.core.errors import ConflictError
from damla.core.transactions import acquire_transaction_lock, run_after_commit
from dev.stack.processes import wait_until
from tests.apps import list_engines
from tests.concurrency import run_concurrently
from tests.responses import count_status_codes, get_error

for_both_routes = pytest.mark.parametrize("path", ["/thread", "/event-loop"])


@pytest.fixture
def service():
    """Both routes call it with their session."""
    return Mock(return_value=None)


@pytest.fixture
def app(isolated_app, service):
    @isolated_app.get("/thread")
    def call_on_thread(session: SessionDep):
        return service(session)

    @isolated_app.get("/event-loop")
    async def call_on_event_loop(request: Request):
        return await run_in_transaction(request, service)

    return isolated_app


@pytest.fixture
def client(app):
    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


def count_users(session):
    return session.scalar(select(func.count(User.id)))


@for_both_routes
def test_commit_and_then_callback_precede_response(client, session, service, path):
    user_counts = []

    def add_user(request_session):
        request_session.add(User())
        run_after_commit(request_session, lambda: user_counts.append(count_users(session)))

    service.side_effect = add_user

    client.get(path)

    assert user_counts == [1]


@for_both_routes
def test_error_rolls_back_rows_and_callbacks(client, session, service, path):
    callback = Mock()

    def add_user_and_fail(request_session):
        request_session.add(User())
        request_session.flush()
        run_after_commit(request_session, callback)
        raise ConflictError("refused")

    service.side_effect = add_user_and_fail

    assert get_error(client.get(path)) == (409, "conflict")
    assert (count_users(session), callback.call_count) == (0, 0)


@for_both_routes
def test_failed_commit_answers_500_and_saves_nothing(app, client, session, service, path):
    service.side_effect = lambda request_session: request_session.add(User())
    for engine in list_engines(app):
        event.listen(engine, "commit", Mock(side_effect=RuntimeError("commit failed")))

    assert get_error(client.get(path)) == (500, "internal_error")
    assert count_users(session) == 0


@for_both_routes
def test_statements_have_a_timeout(client, service, path):
    service.side_effect = lambda session: session.scalar(text("SHOW statement_timeout"))

    assert client.get(path).json() == "30s"


@for_both_routes
def test_lost_connection_is_replaced(client, session, service, caplog, path):
    service.side_effect = lambda session: session.scalar(select(func.pg_backend_pid()))
    timeout_ms = 10_000
    session.execute(select(func.pg_terminate_backend(client.get(path).json(), timeout_ms)))

    assert [client.get(path).status_code for _ in range(2)] == [503, 200]
    caplog.clear()


@for_both_routes
def test_200_requests_for_one_lock_all_succeed(live_server, service, path):
    service.side_effect = lambda session: acquire_transaction_lock(session, "key")

    responses = run_concurrently(live_server.get, [path] * 200)

    assert count_status_codes(responses) == {200: 200}


@for_both_routes
def test_request_waiting_for_lock_blocks_no_other(live_server, session, service, path):
    acquire_transaction_lock(session, "key")
    service.side_effect = lambda session: acquire_transaction_lock(session, "key")

    with ThreadPoolExecutor() as executor:
        blocked_response = executor.submit(live_server.get, path)
        wait_until(lambda: service.called)
        service.side_effect = count_users
        status_code = live_server.get(path).status_code
        was_blocked = not blocked_response.done()
        session.commit()

    assert (status_code, was_blocked) == (200, True)


@for_both_routes
def test_slow_callback_blocks_no_other_request(app, live_server, service, path):
    """The barrier opens only if the callbacks of both requests wait at the same time."""
    app.state.session_semaphore = app.state.async_session_semaphore = asyncio.Semaphore(1)
    barrier = threading.Barrier(2, timeout=30)
    service.side_effect = lambda session: run_after_commit(session, barrier.wait)

    run_concurrently(live_server.get, [path] * 2)

    assert not barrier.broken


def test_fake_gateway_refuses_call_on_event_loop(app, gateways, service):
    """This makes the tests of any route fail if it calls a gateway there before its commit."""
    service.side_effect = lambda _session: gateways.jobs.enqueue("job", [])

    with TestClient(app) as client, pytest.raises(RuntimeError, match="on the event loop"):
        client.get("/event-loop")


def test_event_loop_route_answers_while_threads_hold_all_their_connections(
    live_server, session, settings, service
):
    acquire_transaction_lock(session, "key")
    service.side_effect = lambda session: acquire_transaction_lock(session, "key")

    with ThreadPoolExecutor(settings.database_pool_size) as executor:
        executor.map(live_server.get, ["/thread"] * settings.database_pool_size)
        wait_until(lambda: service.call_count == settings.get_engine_pool_size())
        service.side_effect = count_users
        response = live_server.get("/event-loop")
        session.commit()

    assert response.status_code == 200
