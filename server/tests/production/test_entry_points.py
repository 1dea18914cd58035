"""`damla serve` twice, a Celery worker and beat, on PostgreSQL, Redis and an SMTP server."""

import json
import signal
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import httpx2
import pytest
from pypdf import PdfReader
from sqlalchemy import text

from damla.blood.alerts.models import AlertDelivery, DeliveryStage
from dev.stack.deployment import WORKER_CONCURRENCY, LocalDeployment
from dev.stack.processes import is_port_open, wait_until
from tests.accounts.factories import (
    build_bearer_headers,
    create_session_token,
    create_user,
    get_auth_headers,
)
from tests.accounts.sign_in import read_sign_in_secrets, request_mail, verify_token
from tests.blood.alerts.factories import create_donor, publish_request
from tests.blood.factories import CONTACT_PHONE, create_blood_request
from tests.events.factories import create_event, create_staff_user
from tests.listings.factories import get_relative_time
from tests.notifications.sockets import open_authenticated_socket, receive_message

COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_locks "
    "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(scope="module")
def deployment(migrated_engine, database_url, tmp_path_factory):
    deployment = LocalDeployment(database_url, tmp_path_factory.mktemp("deployment"))
    with deployment.run():
        yield deployment


@pytest.fixture
def first_api(deployment):
    with httpx2.Client(base_url=deployment.api_urls[0], timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
def second_api(deployment):
    if not deployment.apis[1].is_running():
        deployment.apis[1].start()
    with httpx2.Client(base_url=deployment.api_urls[1], timeout=60, trust_env=False) as client:
        yield client


def sign_in_by_mail(deployment, api, email):
    request_mail(api, email).raise_for_status()
    [mail] = wait_until(lambda: deployment.mailbox.list_messages(email))
    return verify_token(api, read_sign_in_secrets(mail).token).json()["sessionToken"]


def find_log_entries(process, request_id):
    lines = process.log_path.read_text().splitlines()
    return [json.loads(line) for line in lines if request_id in line]


def test_sign_in_mail_leads_to_certificate_pdf(deployment, first_api, second_api, session):
    event = create_event(session, start_at=get_relative_time(hours=1))
    first_api.headers = get_auth_headers(session, create_staff_user(session, event))
    token = sign_in_by_mail(deployment, second_api, "volunteer@example.org")
    second_api.headers = build_bearer_headers(token)

    second_api.patch("/me", json={"displayName": "Leyla Demir", "city": "istanbul-tr"})
    second_api.post(f"/events/{event.id}/registrations").raise_for_status()
    payload = first_api.post(f"/events/{event.id}/checkin-tokens", json={}).json()["payload"]
    second_api.post("/checkin", json={"payload": payload, "method": "qr"}).raise_for_status()
    [certificate] = second_api.get("/certificates").json()["items"]
    response = second_api.get(f"/certificates/{certificate['id']}/pdf")

    assert "Leyla Demir" in PdfReader(BytesIO(response.content)).pages[0].extract_text()


def test_blood_call_reaches_other_process_and_mailbox(deployment, first_api, second_api, session):
    donor = create_donor(session, is_alert_mail_enabled=True)

    with open_authenticated_socket(second_api, create_session_token(session, donor)) as socket:
        request_id = publish_request(first_api, session)

        assert receive_message(socket)["itemId"] == request_id
    [mail] = wait_until(lambda: deployment.mailbox.list_messages(donor.email))
    assert request_id in mail.text


def test_blood_call_is_pushed_while_smtp_server_hangs(deployment, first_api, session):
    mailbox, email = deployment.mailbox, "waiting@example.org"
    token = create_session_token(session, create_donor(session))

    with mailbox.suspend_replies(), open_authenticated_socket(first_api, token) as socket:
        for _ in range(WORKER_CONCURRENCY + 1):
            request_mail(first_api, email).raise_for_status()
        wait_until(lambda: len(mailbox.list_messages(email)) == WORKER_CONCURRENCY)

        request_id = publish_request(first_api, session)

        assert receive_message(socket)["itemId"] == request_id
        # The last mail is still queued, so the push did not wait for an SMTP timeout.
        assert len(mailbox.list_messages(email)) == WORKER_CONCURRENCY


def test_beat_delivers_blood_call_whose_job_was_lost(second_api, session):
    token = create_session_token(session, create_donor(session))
    request = create_blood_request(session)

    with open_authenticated_socket(second_api, token) as socket:
        stage, created_at = DeliveryStage.OWN_CITY_PUSH, get_relative_time(minutes=-1)
        session.add(AlertDelivery(request_id=request.id, stage=stage, created_at=created_at))
        session.commit()

        assert receive_message(socket)["itemId"] == str(request.id)


def test_request_id_links_api_log_to_worker_log(deployment, first_api, engine):
    request_id = request_mail(first_api).headers["X-Request-Id"]

    [job_entry] = wait_until(lambda: find_log_entries(deployment.worker, request_id))
    [request_entry] = wait_until(lambda: find_log_entries(deployment.apis[0], request_id))
    assert job_entry["job"] == "damla.accounts.jobs.send_sign_in_mail"
    assert request_entry["route"] == "/auth/email"


def test_logs_hold_no_personal_data(deployment, first_api, session):
    token = sign_in_by_mail(deployment, first_api, "private@example.org")
    first_api.headers = build_bearer_headers(token)

    with open_authenticated_socket(first_api, token):
        first_api.get("/weather?lat=41.01234&lon=28.97654")
        publish_request(first_api, session, bloodType="AB-")

    logs = deployment.apis[0].log_path.read_text() + deployment.worker.log_path.read_text()
    private_values = [token, "private@example.org", "41.01234", CONTACT_PHONE, "AB-", "127.0.0.1"]
    assert "/weather" in logs
    assert [value for value in private_values if value in logs] == []


def test_https_deployment_enforces_https(first_api):
    assert "max-age" in first_api.get("/health").headers["Strict-Transport-Security"]


def test_request_in_progress_completes_after_sigterm(deployment, second_api, session):
    user, process = create_user(session), deployment.apis[1]
    second_api.headers = get_auth_headers(session, user)
    session.refresh(user, with_for_update={"of": type(user)})

    with ThreadPoolExecutor() as executor:
        response = executor.submit(second_api.patch, "/me", json={"displayName": "After"})
        wait_until(lambda: session.scalar(COUNT_BLOCKED_STATEMENTS))
        executor.submit(process.stop, signal.SIGTERM)
        wait_until(lambda: not is_port_open(process.port))
        session.commit()

    assert response.result().json()["displayName"] == "After"
