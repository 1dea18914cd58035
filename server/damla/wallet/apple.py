"""Builds a .pkpass: a zip of pass.json, images, their manifest and its detached signature."""

import json
import logging
from dataclasses import asdict
from datetime import datetime, timedelta
from functools import cache
from hashlib import sha1
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.hazmat.primitives.serialization.pkcs7 import PKCS7Options, PKCS7SignatureBuilder
from PIL import ImageColor

from damla.core import colors
from damla.core.wallet_settings import AppleWalletCredentials
from damla.events.codes import format_ticket_code
from damla.events.rules import CHECKIN_OPENS_BEFORE_START
from damla.wallet.content import ISSUER_NAME, Admission, JsonObject, PassContent
from damla.wallet.errors import WalletUnavailableError

logger = logging.getLogger(__name__)

IMAGES_DIRECTORY = Path(__file__).parent / "images"
MAX_RELEVANT_DURATION = timedelta(days=1) - CHECKIN_OPENS_BEFORE_START


def build_apple_pass(
    content: PassContent, credentials: AppleWalletCredentials, now: datetime
) -> bytes:
    _validate_certificates(credentials, now)
    pass_json = json.dumps(_build_definition(content, credentials), ensure_ascii=False)
    files = {"pass.json": pass_json.encode(), **_load_images()}
    manifest = json.dumps({name: sha1(data).hexdigest() for name, data in files.items()}).encode()
    files |= {"manifest.json": manifest, "signature": _sign_manifest(manifest, credentials)}

    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, data in files.items():
            archive.writestr(name, data)
    return buffer.getvalue()


def _validate_certificates(credentials: AppleWalletCredentials, now: datetime) -> None:
    """Signing succeeds with an expired certificate, but every device then rejects the pass."""
    for certificate in (credentials.certificate, credentials.intermediate_certificate):
        if certificate.not_valid_after_utc < now:
            logger.error(
                "Apple Wallet certificate %s expired at %s; no pass is served until it is renewed",
                certificate.subject.rfc4514_string(),
                certificate.not_valid_after_utc,
            )
            raise WalletUnavailableError("An Apple Wallet signing certificate has expired")


def _build_definition(content: PassContent, credentials: AppleWalletCredentials) -> JsonObject:
    style = "eventTicket" if content.admission else "generic"
    return {
        "formatVersion": 1,
        "passTypeIdentifier": credentials.pass_type_id,
        "teamIdentifier": credentials.team_id,
        "serialNumber": content.serial_number,
        "organizationName": ISSUER_NAME,
        "logoText": ISSUER_NAME,
        "description": content.description,
        "sharingProhibited": True,
        "backgroundColor": _format_color(colors.BRAND),
        "foregroundColor": _format_color(colors.WHITE),
        "labelColor": _format_color(colors.BRAND_TINT),
        style: {
            "primaryFields": [asdict(content.primary_field)],
            "secondaryFields": [asdict(field) for field in content.secondary_fields],
            "auxiliaryFields": [asdict(field) for field in content.auxiliary_fields],
            "backFields": [asdict(field) for field in content.back_fields],
        },
        **(_build_admission_keys(content.admission) if content.admission else {}),
    }


def _build_admission_keys(admission: Admission) -> JsonObject:
    keys: JsonObject = {
        "barcodes": [
            {
                "format": "PKBarcodeFormatQR",
                "message": admission.ticket_code,
                "messageEncoding": "iso-8859-1",
                "altText": format_ticket_code(admission.ticket_code),
            }
        ],
        "expirationDate": admission.end_at.isoformat(),
    }
    # Wallet files a pass as expired a day after its relevant date, regardless of expirationDate.
    if admission.end_at - admission.start_at <= MAX_RELEVANT_DURATION:
        checkin_opens_at = admission.start_at - CHECKIN_OPENS_BEFORE_START
        # iOS 17 reads relevantDate; later versions read relevantDates.
        keys["relevantDate"] = admission.start_at.isoformat()
        keys["relevantDates"] = [
            {"startDate": checkin_opens_at.isoformat(), "endDate": admission.end_at.isoformat()}
        ]
    if admission.coordinates:
        latitude, longitude = admission.coordinates
        keys["locations"] = [{"latitude": latitude, "longitude": longitude}]
    return keys


def _format_color(hex_color: str) -> str:
    red, green, blue, *_ = ImageColor.getrgb(hex_color)
    return f"rgb({red}, {green}, {blue})"


@cache
def _load_images() -> dict[str, bytes]:
    return {path.name: path.read_bytes() for path in sorted(IMAGES_DIRECTORY.glob("*.png"))}


def _sign_manifest(manifest: bytes, credentials: AppleWalletCredentials) -> bytes:
    return (
        PKCS7SignatureBuilder()
        .set_data(manifest)
        .add_signer(credentials.certificate, credentials.private_key, SHA256())
        .add_certificate(credentials.intermediate_certificate)
        .sign(Encoding.DER, [PKCS7Options.DetachedSignature, PKCS7Options.Binary])
    )
