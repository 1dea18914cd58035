from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from damla.certificates.certificate_pdf import render_certificate
from damla.certificates.files import build_pdf_key
from damla.certificates.models import Certificate
from damla.core.jobs import JobContext, define_job, enqueue_job

RENDER_INTERVAL = timedelta(minutes=1)
RENDER_BATCH_SIZE = 200
# After this, a certificate without a stored PDF is rendered for each download.
RENDER_RETRY_PERIOD = timedelta(days=1)


@define_job(is_low_priority=True)
def store_certificate_pdf(context: JobContext, certificate_id: UUID) -> None:
    # The lock makes an erasure or a revocation wait, so that its file deletion follows this save.
    certificate = context.session.scalar(
        select(Certificate)
        .filter_by(id=certificate_id, rendered_at=None, revoked=False)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if certificate is None:
        return
    content = render_certificate(certificate, certificate.language, context.settings)
    context.gateways.storage.save(build_pdf_key(certificate.id), content)
    certificate.rendered_at = context.now


@define_job(interval=RENDER_INTERVAL)
def enqueue_unrendered_certificates(context: JobContext) -> None:
    """Batches keep a rush of check-ins from competing with their PDFs for the processors."""
    certificate_ids = context.session.scalars(
        select(Certificate.id)
        .where(
            Certificate.rendered_at.is_(None),
            Certificate.issued_at > context.now - RENDER_RETRY_PERIOD,
            ~Certificate.revoked,
        )
        .order_by(Certificate.issued_at)
        .limit(RENDER_BATCH_SIZE)
    )
    for certificate_id in certificate_ids:
        enqueue_job(context.session, store_certificate_pdf, certificate_id)
