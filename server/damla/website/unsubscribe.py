from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from damla.blood.alerts.unsubscribe import disable_alert_mail, validate_unsubscribe_signature
from damla.core.dependencies import SessionDep, SettingsDep
from damla.website.pages import render_page


async def require_signature(user_id: UUID, signature: str, settings: SettingsDep) -> None:
    validate_unsubscribe_signature(user_id, signature, settings)


router = APIRouter(
    prefix="/unsubscribe/{user_id:uuid}/{signature}",
    dependencies=[Depends(require_signature)],
    include_in_schema=False,
)


@router.api_route("", methods=["GET", "HEAD"])
def show_unsubscribe_page(request: Request) -> HTMLResponse:
    """Changes nothing, because mail scanners follow links."""
    return render_page(request, "unsubscribe", is_unsubscribed=False)


@router.post("")
def unsubscribe_from_alert_mail(
    user_id: UUID, request: Request, session: SessionDep
) -> HTMLResponse:
    """Serves both the page's form and a mail client's one-click request."""
    disable_alert_mail(session, user_id)
    return render_page(request, "unsubscribe", is_unsubscribed=True)
