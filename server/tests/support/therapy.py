from datetime import timedelta

from mudarraj.therapy.models import Therapist
from tests.support.payments import pay_for_booking


def create_therapist(factory, **values):
    user = factory.create_user(role="therapist")
    defaults = {
        "licence_number": "PSY-1",
        "verified": True,
        "name_ar": "رنا خليل",
        "name_en": "Rana Khalil",
        "languages": ["ar", "en"],
        "specialties": ["sleep"],
        "fee_minor": 20_000,
        "currency": "JOD",
    }
    factory.save(Therapist(user_id=user.id, **defaults | values))
    return user


def add_rule(therapist, weekday, local_time, time_zone="UTC"):
    body = {"weekdays": [weekday], "localTime": local_time, "timeZone": time_zone}
    return therapist.post("/schedule/rules", json=body)


def list_slots(user, therapist):
    return user.get(f"/therapists/{therapist.id}/slots").json()["items"]


def create_slot(therapist, clock, lead_time=timedelta(hours=48)):
    """Add a weekly rule whose first slot starts after `lead_time`, and return that slot."""
    start_at = clock.now() + lead_time
    add_rule(therapist, start_at.isoweekday(), f"{start_at:%H:%M}").raise_for_status()
    prefix = f"{start_at:%Y-%m-%dT%H:%M}"
    return next(slot for slot in list_slots(therapist, therapist) if prefix in slot["startAt"])


def hold_slot(user, slot):
    return user.post(f"/slots/{slot['id']}/hold")


def get_booking(user, booking):
    return user.get(f"/bookings/{booking['id']}").json()


def book_slot(user, slot):
    hold = hold_slot(user, slot).json()
    pay_for_booking(user, hold).raise_for_status()
    return get_booking(user, hold)


def cancel_booking(user, booking, **body):
    return user.post(f"/bookings/{booking['id']}/cancel", json=body)
