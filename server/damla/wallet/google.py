"""Builds a Google Wallet JWT. Google creates its inline class and object when the user saves it."""

from datetime import datetime

import jwt

from damla.core import colors
from damla.core.languages import Language
from damla.core.wallet_settings import GoogleWalletCredentials
from damla.events.codes import format_ticket_code
from damla.wallet.content import (
    ISSUER_NAME,
    Admission,
    JsonObject,
    PassContent,
    PassField,
)

LOGO_PATH = "/static/wallet-logo.png"


def build_google_pass(
    content: PassContent, credentials: GoogleWalletCredentials, public_url: str, now: datetime
) -> str:
    branding: JsonObject = {
        "hexBackgroundColor": colors.BRAND,
        "logo": {"sourceUri": {"uri": public_url + LOGO_PATH}},
    }
    if content.admission:
        payload = _build_ticket_payload(content, content.admission, credentials.issuer_id, branding)
    else:
        payload = _build_card_payload(content, credentials.issuer_id, branding)
    claims = {
        "iss": credentials.client_email,
        "aud": "google",
        "typ": "savetowallet",
        "iat": now,
        "origins": [public_url],
        "payload": payload,
    }
    return jwt.encode(claims, jwt.Key.load(credentials.private_key, "RS256"))


def _build_ticket_payload(
    content: PassContent, admission: Admission, issuer_id: str, branding: JsonObject
) -> JsonObject:
    class_id = f"{issuer_id}.{admission.event_version_id}"
    # All holders share the class, whatever their language.
    ticket_class = branding | {
        "id": class_id,
        "eventId": str(admission.event_id),
        "issuerName": ISSUER_NAME,
        "reviewStatus": "UNDER_REVIEW",
        "multipleDevicesAndHoldersAllowedStatus": "ONE_USER_ALL_DEVICES",
        "eventName": _build_localized_string(content.primary_field.value, content.language),
        "venue": {
            "name": _build_localized_string(admission.address, content.language),
            "address": _build_localized_string(admission.city_name, content.language),
        },
        "dateTime": {"start": admission.start_at.isoformat(), "end": admission.end_at.isoformat()},
    }
    ticket_object = {
        "id": f"{issuer_id}.{content.serial_number}",
        "classId": class_id,
        "state": "ACTIVE",
        "ticketHolderName": admission.holder_name,
        "barcode": {
            "type": "QR_CODE",
            "value": admission.ticket_code,
            "alternateText": format_ticket_code(admission.ticket_code),
        },
        "validTimeInterval": {"end": {"date": admission.end_at.isoformat()}},
        "textModulesData": _build_text_modules(content.back_fields),
    }
    return {"eventTicketClasses": [ticket_class], "eventTicketObjects": [ticket_object]}


def _build_card_payload(content: PassContent, issuer_id: str, branding: JsonObject) -> JsonObject:
    class_id = f"{issuer_id}.volunteer-card"
    card_object = branding | {
        "id": f"{issuer_id}.{content.serial_number}",
        "classId": class_id,
        "state": "ACTIVE",
        "cardTitle": _build_localized_string(ISSUER_NAME, content.language),
        "subheader": _build_localized_string(content.primary_field.label, content.language),
        "header": _build_localized_string(content.primary_field.value, content.language),
        "textModulesData": _build_text_modules(
            content.secondary_fields + content.auxiliary_fields + content.back_fields
        ),
    }
    return {"genericClasses": [{"id": class_id}], "genericObjects": [card_object]}


def _build_localized_string(value: str, language: Language) -> JsonObject:
    return {"defaultValue": {"language": language, "value": value}}


def _build_text_modules(fields: list[PassField]) -> list[JsonObject]:
    return [{"id": field.key, "header": field.label, "body": field.value} for field in fields]
