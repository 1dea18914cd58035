from sqlalchemy import select

from damla.accounts.models import BloodType, User
from damla.core.search import normalize_search_text
from damla.core.taxonomy import Skill
from dev.logins import ADMIN_EMAIL
from dev.sample_data.context import DATA_DIRECTORY, DEFAULT_CITY_ID, SeedContext

ACCOUNT_AGE_DAYS = 200
INBOX_READ_DAYS_AGO = 2
SKILLS_PER_VOLUNTEER = 3


def seed_users(context: SeedContext) -> None:
    context.deniz = add_user(context, "deniz@example.org", "Deniz Yıldız")
    context.deniz.skills = [Skill.GARDENING, Skill.TEACHING, Skill.PHOTOGRAPHY]
    context.deniz.manual_blood_type = BloodType.O_NEGATIVE

    context.leyla = add_user(context, "leyla@example.org", "Leyla Mammadova")
    context.leyla.skills = [Skill.TRANSLATION, Skill.FIRST_AID, Skill.COOKING]
    context.leyla.manual_blood_type = BloodType.A_POSITIVE

    add_user(context, ADMIN_EMAIL, "Umut Tekin").is_admin = True

    names = (DATA_DIRECTORY / "volunteers.txt").read_text(encoding="utf-8").splitlines()
    context.other_volunteers = [_add_volunteer(context, name) for name in names]


def add_user(context: SeedContext, email: str, display_name: str) -> User:
    """Reuses the account of `email` if somebody signed in with it before seeding."""
    user = context.session.scalar(select(User).filter_by(email=email)) or User(email=email)
    user.display_name = display_name
    user.city_id = DEFAULT_CITY_ID
    user.created_at = context.get_past_instant(ACCOUNT_AGE_DAYS)
    user.inbox_read_at = context.get_past_instant(INBOX_READ_DAYS_AGO)
    context.session.add(user)
    return user


def _add_volunteer(context: SeedContext, display_name: str) -> User:
    local_part = normalize_search_text(display_name).replace(" ", ".")
    user = add_user(context, f"{local_part}@example.org", display_name)
    user.skills = context.random.sample(list(Skill), SKILLS_PER_VOLUNTEER)
    user.manual_blood_type = context.random.choice(list(BloodType))
    return user
