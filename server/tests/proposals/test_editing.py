import pytest

from tests.concurrency import run_concurrently
from tests.funding.factories import create_grant, track_grant
from tests.organisations.factories import create_organisation
from tests.proposals.factories import build_cost, complete_proposal, create_proposal
from tests.responses import count_status_codes, get_error
from tests.statements import capture_statements


@pytest.mark.parametrize(("status", "expected"), [("saved", "drafting"), ("awarded", "awarded")])
def test_starting_a_proposal_only_advances_the_tracker(session, ngo, status, expected):
    grant = create_grant(session)
    track_grant(ngo, grant, status)

    proposal = create_proposal(ngo, grantId=str(grant.id)).proposal

    assert proposal["grant"]["status"] == expected


def test_proposal_takes_the_currency_of_its_grant(session, ngo):
    editor = create_proposal(ngo, grantId=str(create_grant(session, currency="EUR").id))

    assert editor.proposal["content"]["currency"] == "EUR"


def test_save_over_a_newer_version_is_refused(editor):
    editor.send_changes(summary="First").raise_for_status()

    response = editor.send_changes(summary="Second")

    assert get_error(response) == (409, "proposal_version_conflict")
    assert editor.fetch_json("")["content"]["summary"] == "First"


@pytest.mark.parametrize(
    ("title", "expected"), [("Shore guardians", (201, None)), ("Shores", (409, "already_created"))]
)
def test_retried_creation_succeeds_only_with_the_same_title(ngo, editor, title, expected):
    body = {"id": editor.proposal["id"], "title": title, "language": "en"}

    assert get_error(ngo.send_request("POST", "/proposals", json=body)) == expected


def test_repeated_save_succeeds_without_a_new_version(editor):
    versions = [editor.send_changes(summary="First").json()["version"] for _ in range(2)]

    assert versions == [2, 2]


def test_one_of_several_concurrent_saves_succeeds(editor, live_server):
    editor.client = live_server

    responses = run_concurrently(lambda text: editor.send_changes(summary=text), "abcdef")

    assert count_status_codes(responses) == {200: 1, 409: 5}


def test_unfinished_input_is_saved_as_typed(editor):
    changes = {"title": "", "summary": "We will \n", "costs": [build_cost("about 12")]}

    assert editor.save_changes(**changes)["content"].items() >= changes.items()


def test_pasted_control_characters_become_spaces(editor):
    assert editor.save_changes(need="a\x0bb\x00c")["content"]["need"] == "a b c"


def test_text_is_saved_after_its_grant_was_deleted(session, ngo):
    grant_id = str(create_grant(session, ngo.organisation).id)
    editor = create_proposal(ngo, grantId=grant_id)
    ngo.send_request("DELETE", f"/grants/{grant_id}").raise_for_status()

    proposal = editor.save_changes(summary="Still here")

    assert (proposal["content"]["summary"], proposal["grant"]) == ("Still here", None)


def test_private_grant_of_another_organisation_cannot_be_attached(session, editor):
    grant = create_grant(session, create_organisation(session))

    assert editor.save_changes(grantId=str(grant.id))["grant"] is None


def test_list_reports_progress_and_requested_amount(ngo, editor):
    complete_proposal(editor)
    editor.save_changes(risks=[])

    [summary] = ngo.list_items("/proposals")

    assert (summary["writtenSectionCount"], summary["requestedAmount"]) == (6, "900.00")


def test_statement_count_is_independent_of_proposal_count(app, session, ngo):
    with capture_statements(app) as initial_statements:
        ngo.list_items("/proposals")
    create_proposal(ngo, grantId=str(create_grant(session).id))

    with capture_statements(app) as statements:
        ngo.list_items("/proposals")

    assert len(statements) == len(initial_statements)
