"""A therapist's own profile and availability. Each change returns the whole schedule."""

from datetime import date, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.core.errors import ConflictError, InvalidInputError
from mudarraj.therapy.locking import lock_bookings
from mudarraj.therapy.models import AvailabilityException, AvailabilityRule, Therapist
from mudarraj.therapy.recurrence import has_overlap
from mudarraj.therapy.schemas import RuleRequest, Schedule, TherapistProfileRequest
from mudarraj.therapy.slot_generation import generate_slots, list_exception_dates, list_rules

MAX_RULE_COUNT = 100
MAX_EXCEPTION_NOTICE = timedelta(days=366)


def get_schedule(session: Session, actor: Actor, now: datetime) -> Schedule:
    actor.require_role("therapist")
    return Schedule.model_validate(
        {
            "profile": session.get(Therapist, actor.user_id),
            "rules": list_rules(session, actor.user_id),
            "exception_dates": list_exception_dates(session, actor.user_id, now),
        }
    )


def lock_schedule(session: Session, actor: Actor, now: datetime) -> None:
    actor.require_role("therapist")
    lock_bookings(session, now)


def apply_schedule(session: Session, actor: Actor, now: datetime) -> Schedule:
    generate_slots(session, actor.user_id, now)
    return get_schedule(session, actor, now)


def save_profile(
    session: Session, actor: Actor, request: TherapistProfileRequest, now: datetime
) -> Schedule:
    """The name belongs to the licence, so only an administrator changes it."""
    lock_schedule(session, actor, now)
    therapist = Therapist(user_id=actor.user_id, **request.model_dump())
    if session.get(Therapist, actor.user_id) is None:
        name = session.get_one(User, actor.user_id).display_name or ""
        therapist.name_ar = therapist.name_en = name
    session.merge(therapist)
    session.flush()
    return get_schedule(session, actor, now)


def create_rules(session: Session, actor: Actor, request: RuleRequest, now: datetime) -> Schedule:
    lock_schedule(session, actor, now)
    session.add_all(
        AvailabilityRule(
            therapist_id=actor.user_id,
            weekday=weekday,
            local_time=request.local_time,
            time_zone=request.time_zone,
        )
        for weekday in request.weekdays
    )
    rules = list_rules(session, actor.user_id)
    if len(rules) > MAX_RULE_COUNT:
        raise ConflictError("rule_limit_reached", f"the limit is {MAX_RULE_COUNT} rules")
    if has_overlap(rules, now):
        raise ConflictError("rule_overlap", f"localTime {request.local_time} overlaps a rule")
    return apply_schedule(session, actor, now)


def delete_rule(session: Session, actor: Actor, rule_id: str, now: datetime) -> Schedule:
    lock_schedule(session, actor, now)
    session.execute(delete(AvailabilityRule).filter_by(therapist_id=actor.user_id, id=rule_id))
    return apply_schedule(session, actor, now)


def create_exception(session: Session, actor: Actor, local_date: date, now: datetime) -> Schedule:
    lock_schedule(session, actor, now)
    if not timedelta(days=-1) <= local_date - now.date() <= MAX_EXCEPTION_NOTICE:
        raise InvalidInputError("date_out_of_range", f"date {local_date} is not in the next year")
    session.merge(AvailabilityException(therapist_id=actor.user_id, local_date=local_date))
    return apply_schedule(session, actor, now)


def delete_exception(session: Session, actor: Actor, local_date: date, now: datetime) -> Schedule:
    lock_schedule(session, actor, now)
    session.execute(
        delete(AvailabilityException).filter_by(therapist_id=actor.user_id, local_date=local_date)
    )
    return apply_schedule(session, actor, now)
