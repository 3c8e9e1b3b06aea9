"""Weeks in a user's time zone, from Monday to Sunday."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

DAYS_PER_WEEK = 7
BUILD_TIME = time(6)


@dataclass(frozen=True)
class Week:
    start: date
    time_zone: str

    @classmethod
    def containing(cls, instant: datetime, time_zone: str) -> Self:
        day = instant.astimezone(ZoneInfo(time_zone)).date()
        return cls(day - timedelta(days=day.weekday()), time_zone)

    def get_day(self, day_index: int) -> date:
        return self.start + timedelta(days=day_index)

    def get_instant(self, day_index: int, local_time: time = time.min) -> datetime:
        local = datetime.combine(self.get_day(day_index), local_time, ZoneInfo(self.time_zone))
        return local.astimezone(UTC)

    @property
    def ends_at(self) -> datetime:
        return self.get_instant(DAYS_PER_WEEK)

    @property
    def due_at(self) -> datetime:
        return self.get_instant(DAYS_PER_WEEK, BUILD_TIME)
