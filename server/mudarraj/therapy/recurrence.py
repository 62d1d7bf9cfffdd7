from collections.abc import Collection, Iterable, Iterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from mudarraj.therapy.models import SESSION_DURATION, AvailabilityRule

WEEK = timedelta(weeks=1)
# Rules in different time zones can overlap during only one season.
OVERLAP_CHECK_PERIOD = timedelta(days=366)


def generate_start_times(
    rule: AvailabilityRule,
    after: datetime,
    until: datetime,
    exception_dates: Collection[date] = (),
) -> Iterator[datetime]:
    """Yield the UTC starts of `rule`, at one local time on both sides of a clock change.

    A local time that the change skips has no start. One that it repeats starts the first time.
    """
    zone = ZoneInfo(rule.time_zone)
    first_date = after.astimezone(zone).date()
    first_date += timedelta(days=(rule.weekday - first_date.isoweekday()) % 7)
    local_start = datetime.combine(first_date, time.fromisoformat(rule.local_time), zone)
    while (start_at := local_start.astimezone(UTC)) <= until:
        is_skipped = start_at.astimezone(zone).time() != local_start.time()
        if start_at > after and not is_skipped and local_start.date() not in exception_dates:
            yield start_at
        local_start += WEEK


def is_overlapping(first_start: datetime, second_start: datetime) -> bool:
    return abs(first_start - second_start) < SESSION_DURATION


def has_overlap(rules: Iterable[AvailabilityRule], now: datetime) -> bool:
    until = now + OVERLAP_CHECK_PERIOD
    starts = sorted(start for rule in rules for start in generate_start_times(rule, now, until))
    return any(is_overlapping(first, second) for first, second in pairwise(starts))
