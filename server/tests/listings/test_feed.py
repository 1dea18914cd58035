import pytest

from damla.core.taxonomy import Category, Skill
from damla.listings.models import ListingStatus
from tests.listings.factories import create_application, create_listing, get_relative_time
from tests.organisations.factories import create_organisation
from tests.responses import get_field_errors
from tests.statements import capture_statements


@pytest.fixture
def get_feed(client, volunteer_headers):
    return lambda **params: client.get("/listings", params=params, headers=volunteer_headers)


@pytest.fixture
def list_titles(get_feed):
    return lambda **params: [item["title"] for item in get_feed(**params).json()["items"]]


def test_feed_defaults_to_profile_city(session, list_titles):
    create_listing(session, title="Istanbul", city_id="istanbul-tr")
    create_listing(session, title="Ankara", city_id="ankara-tr")

    assert list_titles() == ["Istanbul"]
    assert list_titles(city="ankara-tr") == ["Ankara"]


def test_city_without_listings_stays_empty(listing, list_titles):
    assert list_titles(city="ankara-tr") == []


def test_feed_omits_closed_cancelled_ended_and_unverified_listings(session, list_titles):
    create_listing(session, status=ListingStatus.CLOSED)
    create_listing(session, status=ListingStatus.CANCELLED)
    create_listing(session, start_at=get_relative_time(days=-1))
    create_listing(session, create_organisation(session, verified=False))
    create_listing(session, title="In progress", start_at=get_relative_time(hours=-1))

    assert list_titles() == ["In progress"]


def test_skills_match_any_overlap_and_listings_without_skills(session, list_titles):
    create_listing(session, title="Overlap", skills=[Skill.COOKING, Skill.DRIVING])
    create_listing(session, title="No skills", skills=[])
    create_listing(session, title="No overlap", skills=[Skill.DESIGN])

    assert sorted(list_titles(skills=["driving", "teaching"])) == ["No skills", "Overlap"]


def test_categories_filter_matches_any_given_category(session, list_titles):
    for category in (Category.ANIMALS, Category.FOOD, Category.HEALTH):
        create_listing(session, title=category, category=category)

    assert sorted(list_titles(categories=["animals", "food"])) == ["animals", "food"]


def test_start_range_includes_lower_bound_and_excludes_upper_bound(session, list_titles):
    start_times = [get_relative_time(days=day) for day in (1, 2, 3)]
    for index, start_at in enumerate(start_times):
        create_listing(session, title=str(index), start_at=start_at)

    assert list_titles(startsFrom=start_times[1], startsBefore=start_times[2]) == ["1"]


def test_organisation_filter_covers_every_city(session, organisation, list_titles):
    create_listing(session, organisation, title="Own", city_id="ankara-tr")
    create_listing(session)

    assert list_titles(orgId=organisation.id) == ["Own"]


def test_saved_filter_keeps_cancelled_listing_of_another_city(
    session, client, listing, volunteer_headers, list_titles
):
    saved = create_listing(
        session, title="Saved", city_id="ankara-tr", status=ListingStatus.CANCELLED
    )
    client.put(f"/saved-items/listing/{saved.id}", headers=volunteer_headers)

    assert list_titles(saved=True) == ["Saved"]


def test_item_shows_callers_application_and_saved_state(
    session, client, listing, volunteer, volunteer_headers, get_feed
):
    application = create_application(session, listing, volunteer)
    client.put(f"/saved-items/listing/{listing.id}", headers=volunteer_headers)

    [item] = get_feed().json()["items"]

    assert item["application"] == {"id": str(application.id), "status": "pending"}
    assert item["isSaved"]


def test_item_ignores_other_users_application_and_saved_state(
    session, client, listing, coordinator_headers, get_feed
):
    create_application(session, listing)
    client.put(f"/saved-items/listing/{listing.id}", headers=coordinator_headers)

    [item] = get_feed().json()["items"]

    assert (item["application"], item["isSaved"]) == (None, False)


def test_pages_follow_start_order_without_repeating_ties(session, organisation, get_feed):
    earlier, later = get_relative_time(days=1), get_relative_time(days=2)
    listings = [
        create_listing(session, organisation, start_at) for start_at in [later, earlier] * 2
    ]
    listings.sort(key=lambda listing: (listing.start_at, listing.id))

    first_page = get_feed(limit=3).json()
    second_page = get_feed(limit=3, cursor=first_page["nextCursor"]).json()

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == [str(listing.id) for listing in listings]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("listing_count", [1, 20])
def test_feed_runs_one_statement_after_authentication(
    app, session, volunteer, list_titles, listing_count
):
    for _ in range(listing_count):
        create_application(session, create_listing(session), volunteer)

    with capture_statements(app) as statements:
        titles = list_titles(skills=["cooking"], q="oaks")

    assert (len(titles), len(statements)) == (listing_count, 2)


@pytest.mark.parametrize(
    ("name", "value"),
    [("skills", "juggling"), ("city", "\0"), ("orgId", "1"), ("startsFrom", "2030-01-01T10:00")],
)
def test_invalid_filter_is_named(get_feed, name, value):
    assert list(get_field_errors(get_feed(**{name: value}))) == [name]


@pytest.mark.parametrize("query", ["istanbul", "İSTANBUL", "Istanbul", "ıstanbul"])
def test_search_treats_dotted_and_dotless_i_alike(session, listing, list_titles, query):
    create_listing(session, title="İstanbul sahil temizliği")

    assert list_titles(q=query) == ["İstanbul sahil temizliği"]


def test_search_treats_arabic_and_persian_letters_alike(session, listing, list_titles):
    create_listing(session, title="کمک به یادگیری")

    assert list_titles(q="كمك يادگيري") == ["کمک به یادگیری"]


@pytest.mark.parametrize("query", ["dog wal", "leash", "tuzla", "paws", "dog' & !(walks:*"])
def test_search_covers_text_address_and_organisation_name(session, listing, list_titles, query):
    organisation = create_organisation(session, name="Happy Paws")
    create_listing(
        session, organisation, title="Dog walks", description="Bring a leash.", address="Tuzla"
    )

    assert list_titles(q=query) == ["Dog walks"]


def test_search_follows_edited_title(listing, list_titles):
    listing.title = "Water the saplings"

    assert list_titles(q="saplings") == ["Water the saplings"]
    assert list_titles(q="oaks") == []
