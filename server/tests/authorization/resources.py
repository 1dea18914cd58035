"""Real rows for the path parameters of the /manage and /admin routes."""

import re
from datetime import UTC, datetime, timedelta
from functools import cached_property

import pytest

from damla.checkin.models import StaticToken
from damla.events.models import EventStaff
from damla.giving.models import Payout
from damla.organisations.models import Invitation, MemberRole, OrganisationType
from tests.accounts.factories import create_user, get_auth_headers
from tests.certificates.factories import create_certificate
from tests.communities.factories import create_community
from tests.data_library.factories import upload_file
from tests.events.factories import create_event
from tests.funding.factories import create_grant
from tests.giving.factories import Actor, create_brand
from tests.listings.factories import create_application, create_listing
from tests.moderation.factories import create_report
from tests.organisations.factories import create_member, create_member_headers, create_organisation
from tests.proposals.factories import create_proposal


def create_resources_by_type(client, session):
    return {
        organisation_type: OrganisationResources(client, session, organisation_type)
        for organisation_type in OrganisationType
    }


class OrganisationResources:
    """One organisation's rows, created on first use. `{name_id}` is the id of property `name`."""

    def __init__(self, client, session, organisation_type):
        self.client = client
        self.session = session
        if organisation_type is OrganisationType.BRAND:
            self.organisation = self.brand.organisation
        else:
            self.organisation = create_organisation(session, type=organisation_type)
        self.owner_headers = create_member_headers(session, self.organisation)
        base_path = f"/manage/organisations/{self.organisation.id}"
        self._owner = Actor(client, self.owner_headers, base_path)

    def build_path(self, template):
        return re.sub(r"\{(\w+)\}", lambda match: self._get_parameter(match[1]), template)

    def build_permitted_headers(self, template):
        if template.startswith("/admin/"):
            return get_auth_headers(self.session, create_user(self.session, is_admin=True))
        if template.startswith("/manage/invitations/"):
            return get_auth_headers(self.session, self.invitee)
        return self.owner_headers

    def _get_parameter(self, parameter_name):
        name = parameter_name.removesuffix("_id")
        if name not in dir(self):
            pytest.fail(
                f"Path parameter {{{parameter_name}}} has no row: "
                f"add the property {name!r} to OrganisationResources in {__file__}"
            )
        row = getattr(self, name)
        return str(row["id"] if isinstance(row, dict) else row.id)

    def _insert_row(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    @cached_property
    def user(self):
        return create_member(self.session, self.organisation, MemberRole.COORDINATOR)

    @cached_property
    def invitation(self):
        return self._insert_row(
            Invitation(
                organisation=self.organisation,
                email=f"invitee-{self.organisation.id}@example.org",
                role=MemberRole.COORDINATOR,
                language="en",
                expires_at=datetime.now(UTC) + timedelta(days=1),
            )
        )

    @cached_property
    def invitee(self):
        return create_user(self.session, email=self.invitation.email)

    @cached_property
    def listing(self):
        return create_listing(self.session, self.organisation)

    @cached_property
    def application(self):
        return create_application(self.session, self.listing)

    @cached_property
    def event(self):
        return create_event(self.session, self.organisation)

    @cached_property
    def staff(self):
        return self._insert_row(EventStaff(event_id=self.event.id, email="staff@example.org"))

    @cached_property
    def token(self):
        return self._insert_row(
            StaticToken(event_id=self.event.id, nonce="poster", expires_at=self.event.end_at)
        )

    @cached_property
    def certificate(self):
        return create_certificate(self.session, organisation=self.organisation)

    @cached_property
    def community(self):
        return create_community(self.session, [self.user], self.organisation)

    @cached_property
    def report(self):
        return create_report(self.session, "listing", self.listing)

    @cached_property
    def grant(self):
        return create_grant(self.session, self.organisation)

    @cached_property
    def curated_grant(self):
        return create_grant(self.session)

    @cached_property
    def library_item(self):
        return upload_file(self._owner).json()

    @cached_property
    def proposal(self):
        return create_proposal(self._owner).proposal

    @cached_property
    def brand(self):
        return create_brand(self.client, self.session)

    @cached_property
    def product(self):
        return self.brand.create_product().json()

    @cached_property
    def payout(self):
        is_ngo = self.organisation.type is OrganisationType.NGO
        ngo = self.organisation if is_ngo else create_organisation(self.session)
        return self._insert_row(
            Payout(
                brand_id=self.brand.id,
                ngo_id=ngo.id,
                brand_name="Patika",
                ngo_name=ngo.name,
                amount=50,
                currency="TRY",
                bank_reference="EFT-1",
            )
        )
