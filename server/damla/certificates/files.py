from contextlib import suppress
from uuid import UUID

from damla.certificates.certificate_pdf import render_certificate
from damla.certificates.errors import CertificateRevokedError
from damla.certificates.models import Certificate
from damla.core.languages import Language
from damla.core.settings import Settings
from damla.gateways.storage import StorageGateway


def build_pdf_key(certificate_id: UUID) -> str:
    return f"certificates/{certificate_id}.pdf"


def load_certificate_pdf(
    certificate: Certificate, language: Language, storage: StorageGateway, settings: Settings
) -> bytes:
    """Return the stored PDF, or render one if the job has not stored it in `language`."""
    if certificate.revoked:
        raise CertificateRevokedError(f"Certificate {certificate.id} is revoked")
    if certificate.rendered_at and language is certificate.language:
        with suppress(FileNotFoundError):
            return storage.read(build_pdf_key(certificate.id))
    return render_certificate(certificate, language, settings)
