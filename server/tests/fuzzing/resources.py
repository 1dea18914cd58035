"""The rows that each route needs in order to accept a request."""

from functools import cached_property

from tests.accounts.factories import get_auth_headers
from tests.authorization.resources import OrganisationResources
from tests.blood.factories import create_blood_request
from tests.certificates.factories import create_certificate
from tests.events.factories import create_event, create_registration
from tests.giving.factories import Donor
from tests.listings.factories import create_application, create_listing, get_relative_time


class MemberResources(OrganisationResources):
    """For the app's routes. The caller is a member of an NGO, who also volunteers for it."""

    def build_permitted_headers(self, template):
        return self.caller.headers

    @cached_property
    def caller(self):
        caller = Donor(self.client, get_auth_headers(self.session, self.user))
        caller.choose_ngo(self).raise_for_status()
        return caller

    @cached_property
    def application(self):
        return create_application(self.session, self.listing, self.user)

    @cached_property
    def item(self):
        return create_listing(self.session, self.organisation)

    @cached_property
    def event(self):
        return create_event(self.session, self.organisation, get_relative_time(hours=1))

    @cached_property
    def registration(self):
        return create_registration(self.session, self.event, self.user)

    @cached_property
    def token(self):
        path = f"/events/{self.event.id}/checkin-tokens"
        return self.caller.send_request("POST", path, json={"isStatic": True}).json()

    @cached_property
    def certificate(self):
        return create_certificate(self.session, self.user, organisation=self.organisation)

    @cached_property
    def request(self):
        return create_blood_request(self.session, self.user)

    @cached_property
    def click_id(self):
        return self.caller.create_click(self.brand)

    @cached_property
    def donation(self):
        self.brand.send_report(self.click_id).raise_for_status()
        return self.caller.fetch_only_donation()
