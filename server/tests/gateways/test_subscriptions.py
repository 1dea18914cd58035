import pytest

from damla.gateways.subscriptions import MAX_PENDING_MESSAGES, PushSignal, SubscriptionRegistry

pytestmark = pytest.mark.anyio


async def test_every_socket_of_user_receives_messages_in_order():
    registry = SubscriptionRegistry()
    with registry.register("deniz") as phone, registry.register("deniz") as tablet:
        registry.deliver(["deniz"], "first")
        registry.deliver(["deniz"], "second")

        assert [await phone.get(), await phone.get()] == ["first", "second"]
        assert [await tablet.get(), await tablet.get()] == ["first", "second"]


async def test_slow_socket_loses_only_its_own_messages():
    registry = SubscriptionRegistry()
    with registry.register("deniz") as slow, registry.register("leyla") as fast:
        for index in range(MAX_PENDING_MESSAGES + 1):
            registry.deliver(["deniz", "leyla"], str(index))
            assert await fast.get() == str(index)

        assert await slow.get() is PushSignal.MESSAGES_LOST
        assert await slow.get() == str(MAX_PENDING_MESSAGES)


async def test_closing_one_socket_keeps_other_socket_of_user():
    registry = SubscriptionRegistry()
    with registry.register("deniz") as phone:
        with registry.register("deniz"):
            pass
        registry.deliver(["deniz"], "message")

        assert await phone.get() == "message"
