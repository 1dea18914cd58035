from damla.core.errors import NotFoundError, ServiceUnavailableError


class WeatherLocationNotFoundError(NotFoundError):
    code = "weather_location_not_found"


class WeatherUnavailableError(ServiceUnavailableError):
    code = "weather_unavailable"
