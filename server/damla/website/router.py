from fastapi import APIRouter

from damla.website import (
    account_deletion,
    app_association,
    blood_requests,
    communities,
    information,
    opportunities,
    sign_in,
    unsubscribe,
    verification,
)

router = APIRouter()
router.include_router(account_deletion.router)
router.include_router(app_association.router)
router.include_router(blood_requests.router)
router.include_router(communities.router)
router.include_router(information.router)
router.include_router(opportunities.router)
router.include_router(sign_in.router)
router.include_router(unsubscribe.router)
router.include_router(verification.router)
