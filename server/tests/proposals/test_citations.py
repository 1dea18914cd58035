from decimal import Decimal

from damla.data_library.models import PlatformTotal
from tests.certificates.factories import create_certificate
from tests.data_library.factories import send_link
from tests.giving.factories import create_ngo


def test_own_figure_has_its_value_period_source_and_date(session, ngo, editor):
    create_certificate(session, organisation=ngo.organisation, hours=Decimal("7.5"))

    assert editor.cite_own_figure() == {
        "number": 1,
        "statement": "7.5 volunteer hours (April 2026 – March 2027)",
        "source": "Hours on valid certificates issued by Green Roots Association on Damla, "
        "as of 10 March 2027.",
    }


def test_cited_figure_does_not_follow_later_changes(session, ngo, editor):
    citation = editor.cite_own_figure()

    create_certificate(session, organisation=ngo.organisation)

    assert editor.fetch_json("")["citations"] == [citation]


def test_same_figure_keeps_its_number(editor):
    citations = [editor.cite_own_figure(metric) for metric in ("hours", "volunteers", "hours")]

    assert [citation["number"] for citation in citations] == [1, 2, 1]


def test_platform_figure_names_its_group(session, clock, editor):
    group = {"dimension": "category", "key": "food"}
    session.add(PlatformTotal(**group, volunteer_count=1200, hours=9, computed_at=clock.get_now()))

    response = editor.send_citation(type="platform_figure", metric="volunteers", **group)

    assert response.json()["statement"] == "1,200 volunteers across Damla (Food)"


def test_library_item_is_cited_with_source_year_and_link(ngo, editor):
    item = send_link(ngo, year=2026).json()

    citation = editor.send_citation(type="library_item", itemId=item["id"]).json()

    assert citation["source"] == "Marmara Institute · 2026 · https://institute.example/survey"


def test_private_item_of_another_organisation_cannot_be_cited(client, session, editor):
    item = send_link(create_ngo(client, session)).json()

    assert editor.send_citation(type="library_item", itemId=item["id"]).status_code == 404
