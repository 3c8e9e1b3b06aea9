"""Starts a new user's weekly Editions."""

from murmo.core.context import Transaction
from murmo.editions.models import EditionSchedule
from murmo.editions.weeks import Week
from murmo.profiles.models import Profile


def schedule_first_edition(transaction: Transaction, profile: Profile) -> None:
    week = Week.containing(profile.created_at, profile.time_zone)
    transaction.session.add(
        EditionSchedule(user_id=profile.id, week_start=week.start, starts_at=week.get_instant(0))
    )
