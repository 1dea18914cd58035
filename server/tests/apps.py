from damla.app import create_app
from dev.fakes import create_fake_gateways
from dev.settings import create_dev_settings


def create_shared_app(**setting_overrides):
    """Build the routes, which takes as long as many tests. The `app` fixture sets the resources."""
    settings = create_dev_settings().model_copy(update=setting_overrides)
    return create_app(settings, create_fake_gateways(settings))
