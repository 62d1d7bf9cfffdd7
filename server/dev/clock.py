from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time, or `fixed_time`, plus an offset that only grows."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self._fixed_time = fixed_time
        self._offset = timedelta()

    def now(self) -> datetime:
        return (self._fixed_time or datetime.now(UTC)) + self._offset

    def advance(self, duration: timedelta) -> None:
        self._offset += duration
