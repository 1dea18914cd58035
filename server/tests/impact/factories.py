from decimal import Decimal

from damla.core.taxonomy import Category
from damla.impact.service import Award
from tests.organisations.factories import create_organisation


def create_award(session, **overrides):
    defaults = {
        "points": 50,
        "hours": Decimal("2.5"),
        "title": "Moda shore clean-up",
        "category": Category.ENVIRONMENT,
        "city_id": "istanbul-tr",
        "address": "Moda Pier, Kadıköy",
        "organisation_id": create_organisation(session).id,
    }
    return Award(**defaults | overrides)
