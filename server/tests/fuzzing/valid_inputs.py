"""The inputs whose valid values do not follow from their schemas."""

from tests.accounts.factories import build_bearer_headers
from tests.blood.factories import CONTACT_PHONE
from tests.listings.factories import get_relative_time
from tests.uploads import build_image_files


def build_values_by_name(member):
    """Used wherever a required parameter or body field has that name."""
    return {
        "city": "istanbul-tr",
        "clickId": member.click_id,
        "code": member.community.join_code,
        "contactPhone": CONTACT_PHONE,
        "currency": "TRY",
        "endAt": get_relative_time(days=2, hours=2).isoformat(),
        "itemId": str(member.listing.id),
        "itemType": "listing",
        "ngoId": str(member.organisation.id),
        "payload": member.token["payload"],
        "period": str(get_relative_time(days=-1).year),
        "ticketCode": member.registration.ticket_code,
    }


def build_overrides_by_operation(member):
    image_upload = {"body": {"file": build_image_files()["file"][1]}}
    scan = {
        "ticketCode": member.registration.ticket_code,
        "scannedAt": get_relative_time().isoformat(),
    }
    return {
        "add_event_staff": {"body": {"email": "leyla@example.org"}},
        "block_user": {"path": {"user_id": str(member.other_user.id)}},
        "get_weather": {"query": {"lat": member.event.lat, "lon": member.event.lon}},
        "mark_badge_celebrated": {"path": {"code": "first_step"}},
        "report_sale": {"headers": build_bearer_headers(member.brand.api_key)},
        "upload_event_cover": image_upload,
        "upload_listing_cover": image_upload,
        "upload_organisation_logo": image_upload,
        "upload_ticket_scans": {"body": {"scans": [scan]}},
        "verify_certificate": {"path": {"code": member.certificate.verify_code}},
        "verify_sign_in": {"body": {"email": "leyla@example.org", "code": "123456"}},
    }
