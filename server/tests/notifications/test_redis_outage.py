from dataclasses import replace

import pytest
from redis import Redis
from sqlalchemy import delete

from damla.accounts.models import UserSession
from damla.gateways.redis_push import RedisPushGateway
from dev.stack.processes import wait_until
from tests.accounts.factories import create_session_token, create_user
from tests.notifications.sockets import (
    open_authenticated_socket,
    receive_close_code,
    receive_message,
)


@pytest.fixture
def app_gateways(gateways, redis_server):
    return replace(gateways, push=RedisPushGateway(redis_server.url))


@pytest.fixture
def socket(live_server, session, redis_server):
    wait_until(Redis.from_url(redis_server.url).pubsub_channels)
    token = create_session_token(session, create_user(session))
    with open_authenticated_socket(live_server, token) as socket:
        yield socket


def test_socket_is_told_to_catch_up_after_outage(socket, redis_server):
    redis_server.stop()
    redis_server.start()

    assert receive_message(socket)["type"] == "ready"


def test_session_revoked_during_outage_is_closed_afterwards(socket, session, redis_server):
    redis_server.stop()
    session.execute(delete(UserSession))
    session.commit()
    redis_server.start()

    assert receive_close_code(socket) == 4401
