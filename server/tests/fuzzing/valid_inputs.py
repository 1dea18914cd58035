"""The inputs whose valid values do not follow from their schemas."""

from damla.organisations.models import OrganisationType
from dev.fakes.oauth import SAMPLE_ID_TOKEN
from tests.accounts.factories import build_bearer_headers, create_user
from tests.accounts.sign_in import EMAIL, request_mail
from tests.blood.factories import CONTACT_PHONE, create_blood_request
from tests.events.factories import create_registration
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


def build_overrides_by_operation(member, resources_by_type):
    return {
        **_build_app_overrides(member),
        **_build_ngo_overrides(resources_by_type[OrganisationType.NGO]),
        **_build_brand_overrides(member.brand, member.click_id),
    }


def _build_app_overrides(member):
    session, event = member.session, member.event
    request_mail(member.client).raise_for_status()
    scan = {
        "ticketCode": member.registration.ticket_code,
        "scannedAt": get_relative_time().isoformat(),
    }
    return {
        "apply_to_listing": {"path": {"listing_id": member.item.id}},
        "block_user": {"path": {"user_id": create_user(session).id}},
        "get_weather": {"query": {"lat": event.lat, "lon": event.lon}},
        "mark_badge_celebrated": {"path": {"code": "first_step"}},
        "respond_to_blood_request": {"path": {"request_id": create_blood_request(session).id}},
        "sign_in_with_oauth": {"body": {"provider": "google", "idToken": SAMPLE_ID_TOKEN}},
        "upload_ticket_scans": {"body": {"scans": [scan]}},
        "verify_certificate": {"path": {"code": member.certificate.verify_code}},
        "verify_sign_in": {"body": {"email": EMAIL, "code": "123456"}},
    }


def _build_ngo_overrides(ngo):
    registration = create_registration(ngo.session, ngo.event)
    image_upload = {"body": {"file": build_image_files()["file"][1]}}
    grant_with_url = {"body": {"url": "https://funder.example/call"}}
    reference = {"type": "library_item", "itemId": ngo.library_item["id"]}
    return {
        "add_event_staff": {"body": {"email": EMAIL}},
        "create_citation": {"body": {"reference": reference}},
        "create_curated_grant": grant_with_url,
        "download_name_badges": {"body": {"registrationIds": [str(registration.id)]}},
        "save_proposal": {"body": {"content": ngo.proposal["content"]}},
        "send_event_announcement": {"body": {"groups": ["not_arrived"]}},
        "update_applications": {"body": {"applicationIds": [str(ngo.application.id)]}},
        "update_curated_grant": grant_with_url,
        "upload_event_cover": image_upload,
        "upload_listing_cover": image_upload,
        "upload_organisation_logo": image_upload,
    }


def _build_brand_overrides(brand, click_id):
    brand.send_report(click_id).raise_for_status()
    [balance] = brand.list_items("/balances")
    as_owner = {"headers": brand.headers, "path": {"organisation_id": brand.organisation.id}}
    report_file = f"Click ID,Order ID,Status,Commission,Currency\n{click_id},B-2,sold,8,TRY"
    return {
        "create_payout": as_owner | {"body": balance},
        "import_reports": as_owner | {"body": {"file": report_file.encode()}},
        "report_sale": {"headers": build_bearer_headers(brand.api_key)},
    }
