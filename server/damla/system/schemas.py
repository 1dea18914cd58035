from typing import Literal

from damla.core.schemas import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]


class AvailableFeatures(ApiModel):
    """Clients hide a feature for which the server has no credentials."""

    apple_sign_in: bool
    google_sign_in: bool
    apple_wallet: bool
    google_wallet: bool
    weather: bool


class ConfigResponse(ApiModel):
    public_url: str
    features: AvailableFeatures
