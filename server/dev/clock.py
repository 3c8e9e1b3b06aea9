"""A stand-in for the system clock."""

from datetime import datetime, timedelta

from murmo.core.context import get_system_time


class AdjustableClock:
    """Runs at the normal speed from wherever it was set."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, time: datetime) -> None:
        self._offset = time - get_system_time()

    def advance(self, duration: timedelta) -> None:
        self._offset += duration

    def reset(self) -> None:
        self._offset = timedelta()
