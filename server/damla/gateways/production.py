from damla.gateways import Gateways
from damla.gateways.apple_oauth import AppleCredentials, AppleOAuthGateway
from damla.gateways.celery_jobs import CeleryJobGateway
from damla.gateways.disk_storage import DiskStorageGateway
from damla.gateways.google_oauth import GoogleOAuthGateway
from damla.gateways.open_meteo import OpenMeteoGateway
from damla.gateways.redis_cache import RedisCacheGateway
from damla.gateways.redis_counters import RedisCounterGateway
from damla.gateways.redis_push import RedisPushGateway
from damla.gateways.settings import GatewaySettings
from damla.gateways.smtp_mail import SmtpMailGateway


def create_production_gateways(settings: GatewaySettings) -> Gateways:
    """Create the real gateways. None of them connects before its first use."""
    return Gateways(
        mail=SmtpMailGateway(settings),
        push=RedisPushGateway(settings.redis_url),
        jobs=CeleryJobGateway(settings.redis_url),
        cache=RedisCacheGateway(settings.redis_url),
        counters=RedisCounterGateway(settings.redis_url),
        storage=DiskStorageGateway(settings.storage_directory),
        weather=create_weather_gateway(settings),
        apple=create_apple_gateway(settings),
        google=create_google_gateway(settings),
    )


def create_weather_gateway(settings: GatewaySettings) -> OpenMeteoGateway | None:
    if not settings.weather_api_url:
        return None
    return OpenMeteoGateway(settings.weather_api_url, settings.weather_api_key)


def create_google_gateway(settings: GatewaySettings) -> GoogleOAuthGateway | None:
    if not settings.google_client_ids:
        return None
    return GoogleOAuthGateway(settings.google_client_ids)


def create_apple_gateway(settings: GatewaySettings) -> AppleOAuthGateway | None:
    if not (
        settings.apple_bundle_id
        and settings.apple_team_id
        and settings.apple_key_id
        and settings.apple_private_key
    ):
        return None
    return AppleOAuthGateway(
        AppleCredentials(
            bundle_id=settings.apple_bundle_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key,
            services_id=settings.apple_services_id,
            redirect_uri=settings.apple_redirect_uri,
        )
    )
