from dataclasses import dataclass

from fastapi.testclient import TestClient

from damla.organisations.models import Organisation, OrganisationType
from tests.accounts.factories import build_bearer_headers, create_user, get_auth_headers
from tests.organisations.factories import create_member_headers, create_organisation

BRAND_SETTINGS = {
    "name": "Patika",
    "trackingBaseUrl": "https://patika.example/go?source=damla",
    "currency": "TRY",
    "commissionRatePct": "8",
    "sharePct": "50",
}


@dataclass
class Actor:
    """Sends requests as one user, to the paths under `base_path`."""

    client: TestClient
    headers: dict
    base_path: str = ""
    organisation: Organisation | None = None

    def send_request(self, method, path, **options):
        return self.client.request(method, self.base_path + path, headers=self.headers, **options)

    def fetch_json(self, path, **query):
        return self.send_request("GET", path, params=query).raise_for_status().json()

    def list_items(self, path, **query):
        return self.fetch_json(path, **query)["items"]

    def list_values(self, path, field_name, **query):
        return [item[field_name] for item in self.list_items(path, **query)]


class Donor(Actor):
    def choose_ngo(self, ngo):
        return self.send_request("PUT", "/me/ngo", json={"ngoId": str(ngo.organisation.id)})

    def send_click(self, brand, **body):
        return self.send_request("POST", f"/brands/{brand.id}/clicks", json=body or None)

    def create_click(self, brand):
        return self.send_click(brand).raise_for_status().json()["clickId"]

    def fetch_only_donation(self):
        [donation_id] = self.list_values("/donations", "id")
        return self.fetch_json(f"/donations/{donation_id}")


class NgoManager(Actor):
    def confirm_payout(self, payout):
        return self.send_request("POST", f"/payouts/{payout['id']}/confirm")


class BrandManager(Actor):
    def save_settings(self, **overrides):
        return self.send_request("PUT", "/brand", json=BRAND_SETTINGS | overrides)

    def rotate_api_key(self):
        return self.send_request("POST", "/brand/api-key").json()["apiKey"]

    def create_product(self, **overrides):
        body = {"name": "Backpack", "price": "2400"} | overrides
        return self.send_request("POST", "/brand/products", json=body)

    def send_report(self, click_id, **overrides):
        body = {"orderId": "A-1", "status": "sold", "commission": "100", "currency": "TRY"}
        return self.client.post(
            "/brands/report",
            json=body | {"clickId": click_id} | overrides,
            headers=build_bearer_headers(self.api_key),
        )

    def send_payout(self, balance, **overrides):
        body = balance | {"bankReference": "EFT-1"} | overrides
        return self.send_request("POST", "/payouts", json=body)

    def pay_balance(self):
        [balance] = self.list_items("/balances")
        return self.send_payout(balance).raise_for_status().json()

    def upload_file(self, path, content, **query):
        files = {"file": ("upload", content)}
        return self.send_request("POST", f"/brand/{path}", files=files, params=query)


def _create_manager(manager_class, client, session, organisation):
    headers = create_member_headers(session, organisation)
    return manager_class(client, headers, f"/manage/organisations/{organisation.id}", organisation)


def create_ngo(client, session, **overrides):
    return _create_manager(NgoManager, client, session, create_organisation(session, **overrides))


def create_brand(client, session, **settings):
    organisation = create_organisation(session, name="Patika", type=OrganisationType.BRAND)
    brand = _create_manager(BrandManager, client, session, organisation)
    brand.id = brand.save_settings(**settings).raise_for_status().json()["id"]
    brand.api_key = brand.rotate_api_key()
    return brand


def create_donor(client, session, ngo=None):
    user = create_user(session)
    donor = Donor(client, get_auth_headers(session, user))
    donor.user = user
    if ngo:
        donor.choose_ngo(ngo).raise_for_status()
    return donor
