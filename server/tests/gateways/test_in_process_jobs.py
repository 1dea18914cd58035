from threading import Event
from uuid import uuid4

from damla.core.jobs import define_job, enqueue_job
from dev.stack.processes import wait_until
from tests.accounts.factories import create_user
from tests.concurrency import run_concurrently
from tests.gateways.sample_jobs import enqueue_rename, rename_user

release_event = Event()


@define_job(is_low_priority=True)
def wait_for_release(context):
    release_event.wait(timeout=60)


def test_job_is_enqueued_only_after_commit(session, gateways):
    user = create_user(session)

    enqueue_job(session, rename_user, user.id, "Leyla")
    assert gateways.jobs.enqueued == []
    session.commit()

    session.refresh(user)
    assert user.display_name == "Leyla"


def test_rollback_discards_job(session, gateways):
    enqueue_job(session, rename_user, uuid4(), "Leyla")

    session.rollback()
    session.commit()

    assert gateways.jobs.enqueued == []


def test_job_failure_is_logged_and_not_raised(gateways, caplog):
    gateways.jobs.enqueue(rename_user.name, [str(uuid4()), "Leyla"])

    assert caplog.messages == [f"Job {rename_user.name} failed"]
    caplog.clear()


def test_concurrent_nested_jobs_do_not_exhaust_pool(session, gateways):
    users = [create_user(session) for _ in range(60)]

    run_concurrently(
        lambda user: gateways.jobs.enqueue(enqueue_rename.name, [str(user.id), "Leyla"]), users
    )

    session.expire_all()
    assert {user.display_name for user in users} == {"Leyla"}


def test_background_mode_runs_periodic_jobs(gateways):
    with gateways.jobs.run_in_background():
        assert wait_until(lambda: gateways.cache.get("periodic-run")) == "recorded"


def test_low_priority_backlog_does_not_delay_other_jobs(session, gateways):
    user = create_user(session)
    for _ in range(5):
        enqueue_job(session, wait_for_release)
    enqueue_job(session, rename_user, user.id, "Leyla")

    with gateways.jobs.run_in_background():
        session.commit()
        gateways.jobs.wait_for_pending_jobs()
        session.refresh(user)
        release_event.set()

    assert user.display_name == "Leyla"
