"""Only stored locations have a forecast, so a device's position never reaches the provider."""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from damla.events.models import Event
from damla.listings.models import Listing
from damla.weather.errors import WeatherLocationNotFoundError

MODELS_WITH_FORECAST = (Listing, Event)


def validate_forecast_location(session: Session, lat: float, lon: float) -> None:
    conditions = [
        exists().where(model.lat == lat, model.lon == lon) for model in MODELS_WITH_FORECAST
    ]
    if not session.scalar(select(or_(*conditions))):
        raise WeatherLocationNotFoundError("lat and lon are not those of an opportunity")
