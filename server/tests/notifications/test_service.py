from uuid import uuid4

import pytest
from sqlalchemy import select

from damla.gateways.jobs import JobQueue
from damla.notifications.jobs import RETRY_INTERVAL, retry_unsent_notifications, send_notification
from damla.notifications.models import Notification
from damla.notifications.schemas import ChangeMessage
from damla.notifications.service import notify_users, publish_change
from damla.notifications.types import NotificationItemType, NotificationType, get_item_type
from dev.fakes.push import PushSend
from tests.accounts.factories import create_user
from tests.concurrency import run_concurrently
from tests.notifications.factories import create_notification


def get_pushed_user_ids(gateways):
    return sorted(send.user_id for send in gateways.push.sends)


def test_each_recipient_is_notified_once(session, gateways):
    deniz, leyla, _other_user = (create_user(session) for _ in range(3))

    create_notification(session, [deniz, leyla, deniz])

    assert get_pushed_user_ids(gateways) == sorted([deniz.id, leyla.id])


def test_deleted_recipient_is_skipped(session, gateways):
    deniz, deleted_user = create_user(session), create_user(session)
    session.delete(deleted_user)
    session.commit()

    create_notification(session, [deniz, deleted_user])

    assert get_pushed_user_ids(gateways) == [deniz.id]


def test_rollback_stores_and_pushes_nothing(session, gateways, clock):
    user = create_user(session)
    notify_users(session, [user.id], NotificationType.BADGE_EARNED, uuid4(), clock.get_now())
    publish_change(session, [user.id], ["me"])

    session.rollback()
    session.commit()

    assert session.scalars(select(Notification)).all() == []
    assert gateways.push.sends == []


@pytest.mark.parametrize("gateway_name", ["push", "jobs"])
def test_notification_created_during_outage_is_pushed_once_afterwards(
    session, gateways, clock, caplog, gateway_name
):
    user = create_user(session)
    getattr(gateways, gateway_name).is_available = False
    create_notification(session, [user])
    assert "is_available is False" in caplog.text
    caplog.clear()
    getattr(gateways, gateway_name).is_available = True
    clock.advance(seconds=RETRY_INTERVAL.total_seconds())

    gateways.jobs.enqueue(retry_unsent_notifications.name, [])
    gateways.jobs.enqueue(retry_unsent_notifications.name, [])

    assert get_pushed_user_ids(gateways) == [user.id]


def test_notification_has_low_priority_in_push_queue(session, gateways):
    create_notification(session, [create_user(session)])

    [job] = gateways.jobs.enqueued
    assert (job.queue, job.is_low_priority) == (JobQueue.PUSH, True)


def test_concurrent_send_jobs_push_once(session, gateways):
    users = [create_user(session) for _ in range(3)]
    gateways.push.is_available = False
    create_notification(session, users)
    gateways.push.is_available = True
    arguments = [str(session.scalar(select(Notification.id)))]

    run_concurrently(lambda _: gateways.jobs.enqueue(send_notification.name, arguments), range(8))

    assert get_pushed_user_ids(gateways) == sorted(user.id for user in users)


def test_change_is_pushed_once_for_each_user(session, gateways):
    user_id, item_id = uuid4(), uuid4()

    publish_change(session, [user_id, user_id], ["listings"], item_id)
    session.commit()

    expected_message = ChangeMessage(tags=["listings"], item_id=item_id)
    assert gateways.push.sends == [PushSend(user_id, expected_message)]


def test_changes_for_same_recipients_are_merged(session, gateways):
    user_id, staff_id, item_id = uuid4(), uuid4(), uuid4()

    publish_change(session, [user_id], ["me", "impact"], uuid4())
    publish_change(session, [staff_id], ["attendees"], item_id)
    publish_change(session, [user_id], ["impact", "events"], uuid4())
    session.commit()

    assert gateways.push.sends == [
        PushSend(user_id, ChangeMessage(tags=["me", "impact", "events"], item_id=None)),
        PushSend(staff_id, ChangeMessage(tags=["attendees"], item_id=item_id)),
    ]


def test_rolled_back_change_is_not_merged_into_next_transaction(session, gateways):
    user_id = uuid4()
    publish_change(session, [user_id], ["me"])
    session.rollback()

    publish_change(session, [user_id], ["events"])
    session.commit()

    assert gateways.push.sends == [PushSend(user_id, ChangeMessage(tags=["events"], item_id=None))]


def test_every_notification_type_has_item_type():
    assert set(map(get_item_type, NotificationType)) == set(NotificationItemType)
