import pytest

from damla.listings.models import ApplicationStatus, ListingStatus
from tests.listings.factories import create_application, create_listing, get_relative_time


@pytest.fixture
def get_detail(client, volunteer_headers):
    return lambda listing: client.get(f"/listings/{listing.id}", headers=volunteer_headers)


def create_listing_between(session, start_hour, end_hour, **overrides):
    day = get_relative_time(days=7).replace(minute=0, second=0)
    return create_listing(
        session,
        start_at=day.replace(hour=start_hour),
        end_at=day.replace(hour=end_hour),
        **overrides,
    )


def test_detail_has_organisation_time_zone_and_share_link(settings, listing, get_detail):
    body = get_detail(listing).json()

    assert body["organisation"]["name"] == "Green Roots Association"
    assert body["timeZone"] == "Europe/Istanbul"
    assert body["shareUrl"] == f"{settings.public_url}/share/listing/{listing.id}"


def test_listing_of_unverified_organisation_is_not_found(organisation, listing, get_detail):
    organisation.verified = False

    assert get_detail(listing).status_code == 404


def test_overlapping_listing_warns_and_adjacent_listing_does_not(session, volunteer, get_detail):
    accepted = create_listing_between(session, 10, 12)
    create_application(session, accepted, volunteer, ApplicationStatus.ACCEPTED)

    overlapping = get_detail(create_listing_between(session, 11, 13)).json()
    adjacent = get_detail(create_listing_between(session, 12, 14)).json()

    assert overlapping["overlappingListing"]["id"] == str(accepted.id)
    assert adjacent["overlappingListing"] is None


@pytest.mark.parametrize(
    ("listing_status", "application_status"),
    [
        (ListingStatus.OPEN, ApplicationStatus.PENDING),
        (ListingStatus.CANCELLED, ApplicationStatus.ACCEPTED),
    ],
)
def test_pending_or_cancelled_overlap_does_not_warn(
    session, volunteer, get_detail, listing_status, application_status
):
    other_listing = create_listing_between(session, 10, 12, status=listing_status)
    create_application(session, other_listing, volunteer, application_status)

    assert get_detail(create_listing_between(session, 11, 13)).json()["overlappingListing"] is None


def test_accepted_listing_does_not_overlap_itself(session, listing, volunteer, get_detail):
    create_application(session, listing, volunteer, ApplicationStatus.ACCEPTED)

    assert get_detail(listing).json()["overlappingListing"] is None
