"""The steps of signing in, as a client performs them."""

import re
from dataclasses import dataclass, replace
from uuid import uuid4

from damla.core.tokens import hash_token
from dev.fakes.oauth import SAMPLE_IDENTITY
from tests.accounts.factories import build_bearer_headers

EMAIL = "deniz@example.org"


@dataclass(frozen=True)
class SignInSecrets:
    link: str
    token: str
    code: str

    @property
    def wrong_code(self):
        return "111111" if self.code == "000000" else "000000"


def read_sign_in_secrets(message):
    link = re.search(r"\S+#token=(\S+)", message.text)
    code = re.search(r"^[0-9]{6}$", message.text, re.MULTILINE)
    return SignInSecrets(link=link[0], token=link[1], code=code[0])


def request_mail(http_client, email=EMAIL, **fields):
    return http_client.post("/auth/email", json={"email": email, **fields})


def request_secrets(http_client, gateways, email=EMAIL, **fields):
    assert request_mail(http_client, email, **fields).status_code == 202
    return read_sign_in_secrets(gateways.mail.messages[-1])


def verify_token(http_client, token, **fields):
    return http_client.post("/auth/verify", json={"token": token, **fields})


def verify_code(http_client, code, email=EMAIL):
    return http_client.post("/auth/verify", json={"email": email, "code": code})


def get_signed_in_user(http_client, sign_in_response):
    headers = build_bearer_headers(sign_in_response.json()["sessionToken"])
    return http_client.get("/me", headers=headers).json()


def issue_id_token(provider, **claims):
    id_token = uuid4().hex
    identity = replace(SAMPLE_IDENTITY, token_digest=hash_token(id_token), **claims)
    provider.identities[id_token] = identity
    return id_token


def sign_in_with_google(client, id_token):
    return client.post("/auth/oauth", json={"provider": "google", "idToken": id_token})


def build_apple_body(client, gateways):
    return {
        "provider": "apple",
        "idToken": issue_id_token(gateways.apple, name=None),
        "nonce": client.post("/auth/nonce").json()["nonce"],
        "authorizationCode": "code",
    }
