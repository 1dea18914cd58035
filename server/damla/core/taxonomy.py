"""Skills and categories. Clients translate the values."""

from enum import StrEnum


class Skill(StrEnum):
    TEACHING = "teaching"
    MENTORING = "mentoring"
    CHILDCARE = "childcare"
    ELDERLY_CARE = "elderly_care"
    FIRST_AID = "first_aid"
    COUNSELLING = "counselling"
    COOKING = "cooking"
    GARDENING = "gardening"
    ANIMAL_CARE = "animal_care"
    DRIVING = "driving"
    LOGISTICS = "logistics"
    CONSTRUCTION = "construction"
    TRANSLATION = "translation"
    WRITING = "writing"
    DESIGN = "design"
    PHOTOGRAPHY = "photography"
    SOCIAL_MEDIA = "social_media"
    SOFTWARE = "software"
    FUNDRAISING = "fundraising"
    EVENT_SUPPORT = "event_support"


class Category(StrEnum):
    ENVIRONMENT = "environment"
    EDUCATION = "education"
    ANIMALS = "animals"
    HEALTH = "health"
    FOOD = "food"
    COMMUNITY = "community"
    CULTURE = "culture"
    DISASTER_RELIEF = "disaster_relief"
