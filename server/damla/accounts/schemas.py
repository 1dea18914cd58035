import re
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from damla.accounts.models import OAuthProvider, SignInClient
from damla.accounts.sign_in_requests import CODE_LENGTH
from damla.accounts.users import normalize_email
from damla.core.languages import Language
from damla.core.schemas import ApiModel, SingleLineText
from damla.core.search import normalize_digits

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 80
MAX_CREDENTIAL_LENGTH = 8192


def normalize_sign_in_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", normalize_digits(text))
    if len(code) != CODE_LENGTH or not code.isdecimal():
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    Field(json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
DisplayName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
Credential = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_CREDENTIAL_LENGTH)]
SignInCode = Annotated[Credential, AfterValidator(normalize_sign_in_code)]


class SignInMailRequest(ApiModel):
    email: EmailAddress
    locale: Language | None = Field(
        default=None, description="The mail's language. Defaults to the account's."
    )
    client: SignInClient = SignInClient.APP


class VerifySignInRequest(ApiModel):
    """Either `token`, or `email` and `code`."""

    token: Credential | None = None
    email: EmailAddress | None = None
    code: SignInCode | None = None
    client: SignInClient = SignInClient.APP


class OAuthSignInRequest(ApiModel):
    """Apple also requires `nonce`, from `POST /auth/nonce`, and `authorizationCode`."""

    provider: OAuthProvider
    id_token: Credential
    nonce: Credential | None = None
    authorization_code: Credential | None = None
    display_name: DisplayName | None = Field(
        default=None, description="The name that Apple gives to the app instead of in the token."
    )
    locale: Language | None = None
    client: SignInClient = SignInClient.APP


class NonceResponse(ApiModel):
    nonce: str


class SessionResponse(ApiModel):
    session_token: str
