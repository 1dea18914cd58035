from fastapi import APIRouter

from damla.funding import admin_router, manage_router

router = APIRouter(tags=["grants"])
router.include_router(manage_router.router)
router.include_router(admin_router.router)
