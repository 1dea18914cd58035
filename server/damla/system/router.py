from fastapi import APIRouter, Request
from sqlalchemy import select

from damla.core.dependencies import GatewaysDep, SettingsDep, run_in_transaction
from damla.system.schemas import AvailableFeatures, ConfigResponse, HealthResponse

router = APIRouter(tags=["system"])


@router.get("/health")
async def get_health(request: Request) -> HealthResponse:
    """Readiness: 503 while the database is unreachable. Requests succeed without Redis."""
    await run_in_transaction(request, lambda session: session.scalar(select(1)))
    return HealthResponse(status="ok")


@router.get("/health/live")
async def get_liveness() -> HealthResponse:
    """Liveness: uses no other service, because restarting this process would not repair one."""
    return HealthResponse(status="ok")


@router.get("/config")
async def get_config(settings: SettingsDep, gateways: GatewaysDep) -> ConfigResponse:
    return ConfigResponse(
        public_url=settings.public_url,
        features=AvailableFeatures(
            apple_sign_in=gateways.apple is not None,
            google_sign_in=gateways.google is not None,
            apple_wallet=settings.apple_wallet_private_key is not None,
            google_wallet=settings.google_wallet_private_key is not None,
            weather=gateways.weather is not None,
        ),
    )
