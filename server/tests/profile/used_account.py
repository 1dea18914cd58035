"""An account that has used every feature. A new domain adds a step to `USAGE_STEPS`."""

from sqlalchemy import Text, cast, select

from damla.accounts.models import OAuthAccount, OAuthProvider
from damla.cities.models import City
from damla.core.database import Base
from damla.events.models import RegistrationStatus
from damla.funding.models import GrantReminder
from damla.organisations.models import MemberRole, Membership
from tests.accounts.factories import create_user, get_auth_headers
from tests.accounts.sign_in import request_mail
from tests.blood.factories import build_blood_request_body
from tests.communities.factories import create_community
from tests.events.factories import create_event, create_registration
from tests.funding.factories import create_grant
from tests.giving.factories import Donor, create_brand, create_donor, create_ngo
from tests.listings.factories import create_listing, get_relative_time
from tests.organisations.factories import create_organisation

NAME = "Zümrüt Quillfeather"
EMAIL = "zumrut.q@example.org"
PHONE = "+905019876543"
FREE_TEXT = "Text that only this user wrote"
PUSH_TOKEN = "push-token-of-this-user"
APPLE_SUBJECT = "apple-subject-of-this-user"
APPLE_REFRESH_TOKEN = "apple-token-of-this-user"


class UsedAccount(Donor):
    """The steps add the rows that tests inspect as attributes."""

    def submit_json(self, method, path, /, **body):
        response = self.send_request(method, path, json=body)
        assert response.is_success, response.text
        return response.json() if response.content else None


def link_apple_identity(session, user):
    session.add(
        OAuthAccount(
            provider=OAuthProvider.APPLE,
            subject=APPLE_SUBJECT,
            user=user,
            client_id="org.example.damla",
            refresh_token=APPLE_REFRESH_TOKEN,
        )
    )


def use_profile(session, account):
    link_apple_identity(session, account.user)
    request_mail(account.client, EMAIL).raise_for_status()
    account.submit_json("PATCH", "/me", healthConsent=True)
    account.submit_json("PUT", "/me/blood-type", bloodType="0-", source="health")
    account.submit_json("PUT", "/me/push-token", pushToken=PUSH_TOKEN)
    account.submit_json("PATCH", "/me/alerts", isMailEnabled=True)


def use_organisations(session, account):
    account.organisation = organisation = create_organisation(session)
    session.add(Membership(organisation=organisation, user=account.user, role=MemberRole.OWNER))
    path = f"/manage/organisations/{organisation.id}/invitations"
    account.submit_json("POST", path, email="invitee@example.org", role="coordinator")
    invitation = {"email": EMAIL, "role": "coordinator"}
    account.ngo.send_request("POST", "/invitations", json=invitation).raise_for_status()


def use_listings(session, account):
    account.listings = []
    for decisions in ([], ["accepted"], ["accepted", "completed"]):
        listing = create_listing(session, account.ngo.organisation, get_relative_time(hours=-1))
        account.listings.append(listing)
        account.submit_json("PUT", f"/saved-items/listing/{listing.id}")
        path = f"/listings/{listing.id}/applications"
        application_id = account.submit_json("POST", path, message=FREE_TEXT)["id"]
        for status in decisions:
            account.organiser.submit_json(
                "PATCH", f"/manage/applications/{application_id}", status=status
            )


def use_events(session, account):
    organisation, organiser = account.ngo.organisation, account.organiser
    attended, requested = (
        create_event(session, organisation, get_relative_time(hours=-1)) for _ in range(2)
    )
    account.submit_json("POST", f"/events/{attended.id}/registrations")
    token = organiser.submit_json("POST", f"/events/{attended.id}/checkin-tokens")
    account.submit_json("POST", "/checkin", payload=token["payload"], method="qr")
    ticket = account.submit_json("POST", f"/events/{requested.id}/registrations")
    account.submit_json("POST", "/checkin-requests", ticketCode=ticket["ticketCode"])

    full_event = create_event(session, organisation, capacity=1)
    account.submit_json("POST", f"/events/{full_event.id}/registrations")
    account.waitlisted = create_registration(
        session, full_event, status=RegistrationStatus.WAITLISTED
    )
    organiser.submit_json("POST", f"/manage/events/{full_event.id}/staff", email=EMAIL)
    organiser.submit_json(
        "POST", f"/manage/events/{attended.id}/staff", userId=str(account.user.id)
    )
    account.submit_json("POST", f"/events/{full_event.id}/checkin-tokens", isStatic=True)
    account.events = [attended, requested, full_event]


def use_blood_and_communities(session, account):
    body = build_blood_request_body(contactPhone=PHONE, note=FREE_TEXT)
    account.own_request = account.submit_json("POST", "/blood-requests", **body)
    community = create_community(session)
    account.submit_json("POST", "/communities/join", code=community.join_code)
    account.submit_json("PUT", f"/blood-requests/{account.own_request['id']}/pins/{community.id}")

    body = build_blood_request_body()
    account.answered_request = account.organiser.submit_json("POST", "/blood-requests", **body)
    account.submit_json("POST", f"/blood-requests/{account.answered_request['id']}/responses")


def use_giving(session, account):
    account.brand = brand = create_brand(account.client, session)
    account.choose_ngo(account.ngo).raise_for_status()
    brand.send_report(account.create_click(brand)).raise_for_status()


def use_moderation(session, account):
    other = create_donor(account.client, session)
    account.submit_json("PUT", f"/me/blocks/{other.user.id}")
    other.send_request("PUT", f"/me/blocks/{account.user.id}").raise_for_status()
    report = {"itemType": "listing", "itemId": str(create_listing(session).id), "reason": "spam"}
    account.submit_json("POST", "/reports", **report, details=FREE_TEXT)


def use_panel_resources(session, account):
    path = f"/manage/organisations/{account.organisation.id}/proposals"
    account.submit_json("POST", path, title="Shore guardians", language="en")
    session.add(
        GrantReminder(
            organisation_id=account.organisation.id,
            user_id=account.user.id,
            grant_id=create_grant(session).id,
            deadline=get_relative_time(days=3).date(),
            lead_days=3,
        )
    )
    session.commit()


USAGE_STEPS = [
    use_profile,
    use_organisations,
    use_listings,
    use_events,
    use_blood_and_communities,
    use_giving,
    use_moderation,
    use_panel_resources,
]


def create_used_account(client, session):
    user = create_user(session, display_name=NAME, email=EMAIL)
    account = UsedAccount(client, get_auth_headers(session, user))
    account.user = user
    account.ngo = create_ngo(client, session)
    account.organiser = UsedAccount(client, account.ngo.headers)
    for use_feature in USAGE_STEPS:
        use_feature(session, account)
    return account


def find_tables_containing(session, value):
    """Search whole rows as text, in every table of the schema."""
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if table is not City.__table__
        and session.execute(
            select(table).where(cast(table.table_valued(), Text).icontains(value))
        ).first()
    }
