from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select

from damla.funding.jobs import create_deadline_reminders
from damla.notifications.models import Notification
from tests.funding.factories import create_grant, track_grant
from tests.giving.factories import create_ngo
from tests.organisations.factories import create_member


@pytest.fixture
def ngo(client, session):
    return create_ngo(client, session)


@pytest.fixture
def grant(session, ngo):
    grant = create_grant(session, deadline="2027-03-20")
    track_grant(ngo, grant)
    return grant


@pytest.fixture
def run_job(session, gateways, clock, grant):
    def run_job(day, utc_hour=12):
        session.commit()
        clock.set(datetime(2027, 3, day, utc_hour, tzinfo=UTC))
        gateways.jobs.enqueue(create_deadline_reminders.name, [])

    return run_job


def list_announced_day_counts(session):
    return session.scalars(select(Notification.count).order_by(Notification.created_at)).all()


def test_member_is_reminded_14_and_3_days_before_the_deadline(session, gateways, run_job):
    for day in range(4, 23):
        run_job(day)

    assert list_announced_day_counts(session) == [14, 3]
    assert len(gateways.mail.messages) == 2


def test_suspended_member_is_not_reminded(session, gateways, clock, ngo, run_job):
    create_member(session, ngo.organisation).suspended_at = clock.get_now()

    run_job(18)

    assert len(gateways.mail.messages) == 1


def test_missed_first_reminder_is_not_sent_together_with_the_last(session, run_job):
    run_job(18)

    assert list_announced_day_counts(session) == [2]


def test_no_reminder_is_sent_before_the_local_morning(session, run_job):
    run_job(6, utc_hour=5)

    assert list_announced_day_counts(session) == []


def test_mail_links_to_the_grant_in_the_member_language(session, gateways, ngo, grant, run_job):
    member = create_member(session, ngo.organisation, locale="tr")

    run_job(6)

    [mail] = [mail for mail in gateways.mail.messages if mail.to == member.email]
    assert mail.subject == "Living Shores Fund için son başvuru: 20 Mart 2027"
    assert f"/organisations/{ngo.organisation.id}/grants/{grant.id}" in mail.text


def test_submitted_grant_gets_no_reminder(session, ngo, grant, run_job):
    track_grant(ngo, grant, "submitted")

    run_job(6)

    assert list_announced_day_counts(session) == []


def test_moved_deadline_is_announced_again(session, grant, run_job):
    run_job(17)
    grant.deadline = date(2027, 3, 25)

    run_job(22)

    assert list_announced_day_counts(session) == [3, 3]


def test_unsent_mail_is_sent_by_the_next_run(gateways, run_job):
    gateways.mail.is_available = False
    run_job(6)
    gateways.mail.is_available = True

    run_job(6, utc_hour=13)

    assert len(gateways.mail.messages) == 1
