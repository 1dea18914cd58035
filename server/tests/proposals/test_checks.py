import pytest

from tests.funding.factories import create_grant
from tests.proposals.factories import build_cost, build_row, complete_proposal, create_proposal


@pytest.fixture
def grant(session):
    """Its limits equal the values of `complete_proposal`."""
    return create_grant(
        session,
        min_amount=900,
        max_amount=900,
        min_co_funding_pct=10,
        max_duration_months=4,
        deadline="2027-03-10",
    )


@pytest.fixture
def editor(ngo, grant):
    editor = create_proposal(ngo, grantId=str(grant.id))
    complete_proposal(editor)
    return editor


def list_findings(proposal):
    return [(finding["section"], finding["code"]) for finding in proposal["findings"]]


def build_budget(cost, co_funding):
    return {"costs": [build_cost(cost)], "coFunding": [build_row(amount=co_funding)]}


def test_proposal_exactly_at_the_limits_passes(editor):
    assert list_findings(editor.proposal) == []


@pytest.mark.parametrize(
    ("changes", "section", "code"),
    [
        ({"title": " "}, "summary", "title_missing"),
        ({"summary": "word " * 301}, "summary", "summary_too_long"),
        ({"need": "It is urgent."}, "need", "evidence_missing"),
        ({"need": "We gave 900 volunteer hours [1]."}, "need", "figure_altered"),
        ({"targetGroup": "\n"}, "target_group", "section_empty"),
        ({"objectives": [build_row(indicator="", target="1")]}, "objectives", "indicator_missing"),
        ({"startDate": "2027-03-09"}, "activities", "start_before_deadline"),
        (
            {"activities": [build_row(startMonth=5, monthCount=1)]},
            "activities",
            "duration_too_long",
        ),
        ({"risks": [build_row(level="high", mitigation="")]}, "risks", "mitigation_missing"),
        ({"coFunding": [build_row("", amount="100")]}, "budget", "description_missing"),
        ({"costs": [build_cost("1000"), build_cost("1,000")]}, "budget", "amount_invalid"),
        ({"grantId": None} | build_budget("100", "100"), "budget", "nothing_requested"),
        ({"currency": "EUR"}, "budget", "currency_mismatch"),
        (build_budget("1100.01", "200"), "budget", "amount_above_maximum"),
        (build_budget("1000", "100.01"), "budget", "amount_below_minimum"),
        (build_budget("999.99", "99.99"), "budget", "co_funding_too_low"),
    ],
)
def test_fault_is_reported_in_its_section(editor, changes, section, code):
    assert list_findings(editor.save_changes(**changes)) == [(section, code)]


def test_passed_deadline_is_reported(clock, editor):
    clock.advance(days=1)

    assert list_findings(editor.fetch_json("")) == [("summary", "grant_closed")]


def test_ineligible_applicant_is_reported(grant, editor):
    grant.country_codes = ["DE"]

    assert list_findings(editor.fetch_json("")) == [("summary", "applicant_ineligible")]
