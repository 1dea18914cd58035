from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from damla.cities.schemas import CityName
from damla.core.schemas import ApiModel
from damla.core.taxonomy import Category
from damla.impact.models import ActivityType, BadgeCode
from damla.impact.periods import LeaderboardPeriod


class StreakDay(ApiModel):
    date: date
    is_active: bool
    is_today: bool


class Standing(ApiModel):
    """A rank in the community `communityId`, or in the profile city when that is null."""

    rank: int
    period: LeaderboardPeriod
    community_id: UUID | None
    name: str


class RecapSummary(ApiModel):
    period: str = Field(description="A year (`2027`) or a month (`2027-03`).")
    activity_count: int
    hours: float


class ImpactOverview(ApiModel):
    points: int
    hours: float
    streak_days: int
    best_streak_days: int
    week: list[StreakDay] = Field(description="The current week, starting on `firstWeekday`.")
    standing: Standing | None
    latest_recap: RecapSummary | None
    place_count: int


class AwardResponse(ApiModel):
    id: UUID
    type: ActivityType
    local_date: date
    title: str
    category: Category
    organisation_name: str | None
    points: int
    hours: float


class BadgeResponse(ApiModel):
    """`id` and `earnedAt` are null while the badge is locked."""

    code: BadgeCode
    id: UUID | None
    user_id: UUID
    earned_at: datetime | None
    is_new: bool = Field(description="Earned, and not yet celebrated on any device.")
    progress: int
    target: int


class RecapInterval(ApiModel):
    """A day of a monthly recap, or a month of a yearly one."""

    start_date: date
    activity_count: int
    hours: float


class RecapCategory(ApiModel):
    category: Category
    hours: float


class RecapOrganisation(ApiModel):
    name: str
    hours: float


class RecapActivityCount(ApiModel):
    type: ActivityType
    activity_count: int


class RecapResponse(RecapSummary):
    points: int
    previous_points: int = Field(description="The points of the month or year before.")
    active_day_count: int
    best_streak_days: int
    intervals: list[RecapInterval]
    activity_counts: list[RecapActivityCount]
    categories: list[RecapCategory] = Field(description="Most hours first.")
    top_organisation: RecapOrganisation | None
    badge_codes: list[BadgeCode]


class CompletedWorkTotals(ApiModel):
    award_count: int
    hours: float


class ImpactCity(CompletedWorkTotals):
    id: str
    name: CityName
    lat: float
    lon: float


class ImpactPlace(CompletedWorkTotals):
    address: str
    city_name: CityName
    category: Category
    last_date: date


class LeaderboardEntry(ApiModel):
    rank: int
    name: str
    points: int
    is_own: bool = Field(description="The caller, or one of the caller's communities.")


class Leaderboard(ApiModel):
    entries: list[LeaderboardEntry] = Field(description="The highest scores. Ties share a rank.")
    own_entry: LeaderboardEntry | None = Field(
        description="The caller or their best community, whether or not it is among `entries`."
    )
    points_to_next_rank: int | None = Field(description="The gap to the next higher score.")


class CommunityTotals(ApiModel):
    points: int
    hours: float
    month_points: int
