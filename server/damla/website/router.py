from fastapi import APIRouter

from damla.website import sign_in, verification

router = APIRouter()
router.include_router(sign_in.router)
router.include_router(verification.router)
