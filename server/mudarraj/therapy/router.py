from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.middleware import PRIVATE_TAG
from mudarraj.core.schemas import Id, Page
from mudarraj.payments.models import Payment
from mudarraj.payments.refunds import send_refunds
from mudarraj.therapy import booking_queries, bookings, directory, holds, schedule
from mudarraj.therapy.schemas import (
    AcceptanceRequest,
    BookingDetail,
    BookingQuery,
    BookingRequest,
    CancellationRequest,
    RuleRequest,
    Schedule,
    SlotDetail,
    TherapistCard,
    TherapistProfileRequest,
    TherapistQuery,
    TherapyOverview,
)

router = APIRouter(tags=["therapy", PRIVATE_TAG])

UserId = Annotated[Id, Path(alias="userId")]


@router.get("/therapy")
async def get_therapy_overview(caller: CallerDependency) -> TherapyOverview:
    emergency_number = caller.context.settings.emergency_number
    return await caller.run_read(booking_queries.get_overview, emergency_number, caller.now)


@router.get("/therapists")
async def list_therapists(
    query: Annotated[TherapistQuery, Query()], caller: CallerDependency
) -> Page[TherapistCard]:
    return await caller.run_read(directory.list_therapists, query, caller.now)


@router.get("/therapists/{userId}")
async def get_therapist(user_id: UserId, caller: CallerDependency) -> TherapistCard:
    return await caller.run_read(directory.get_therapist, user_id, caller.now)


@router.get("/therapists/{userId}/slots")
async def list_slots(user_id: UserId, caller: CallerDependency) -> Page[SlotDetail]:
    return Page(items=await caller.run_read(directory.list_slots, user_id, caller.now))


@router.post("/slots/{id}/hold")
async def hold_slot(id: Id, caller: CallerDependency) -> BookingDetail:
    return await caller.run_write(holds.hold_slot, id, caller.now)


@router.delete("/slots/{id}/hold", status_code=204)
async def release_hold(id: Id, caller: CallerDependency) -> None:
    await caller.run_write(holds.release_hold, id, caller.now)


@router.post("/bookings")
async def book_free_slot(body: BookingRequest, caller: CallerDependency) -> BookingDetail:
    meeting_base_url = caller.context.settings.meeting_base_url
    return await caller.run_write(holds.book_free_slot, body.slot_id, meeting_base_url, caller.now)


@router.get("/bookings")
async def list_student_bookings(
    query: Annotated[BookingQuery, Query()], caller: CallerDependency
) -> Page[BookingDetail]:
    return await caller.run_read(booking_queries.list_student_bookings, query, caller.now)


@router.get("/bookings/{id}")
async def get_booking(id: Id, caller: CallerDependency) -> BookingDetail:
    return await caller.run_read(booking_queries.get_booking, id, caller.now)


@router.post("/bookings/{id}/cancel")
async def cancel_booking(
    id: Id, caller: CallerDependency, body: CancellationRequest | None = None
) -> BookingDetail:
    request = body or CancellationRequest()
    booking = await caller.run_write(bookings.cancel_booking, id, request, caller.now)
    await send_refunds(caller.context, Payment.id == booking.payment_id)
    return await caller.run_read(booking_queries.get_booking, id, caller.now)


@router.post("/bookings/{id}/confirm")
async def accept_booking(
    id: Id, caller: CallerDependency, body: AcceptanceRequest | None = None
) -> BookingDetail:
    request = body or AcceptanceRequest()
    return await caller.run_write(bookings.accept_booking, id, request, caller.now)


@router.post("/bookings/{id}/no-show")
async def mark_no_show(id: Id, caller: CallerDependency) -> BookingDetail:
    return await caller.run_write(bookings.mark_no_show, id, caller.now)


@router.get("/schedule")
async def get_schedule(caller: CallerDependency) -> Schedule:
    return await caller.run_read(schedule.get_schedule, caller.now)


@router.get("/schedule/bookings")
async def list_therapist_bookings(
    query: Annotated[BookingQuery, Query()], caller: CallerDependency
) -> Page[BookingDetail]:
    return await caller.run_read(booking_queries.list_therapist_bookings, query, caller.now)


@router.put("/schedule/profile")
async def save_therapist_profile(
    body: TherapistProfileRequest, caller: CallerDependency
) -> Schedule:
    return await caller.run_write(schedule.save_profile, body, caller.now)


@router.post("/schedule/rules")
async def create_availability_rules(body: RuleRequest, caller: CallerDependency) -> Schedule:
    return await caller.run_write(schedule.create_rules, body, caller.now)


@router.delete("/schedule/rules/{id}")
async def delete_availability_rule(id: Id, caller: CallerDependency) -> Schedule:
    return await caller.run_write(schedule.delete_rule, id, caller.now)


@router.put("/schedule/exceptions/{date}")
async def create_availability_exception(date: date, caller: CallerDependency) -> Schedule:
    return await caller.run_write(schedule.create_exception, date, caller.now)


@router.delete("/schedule/exceptions/{date}")
async def delete_availability_exception(date: date, caller: CallerDependency) -> Schedule:
    return await caller.run_write(schedule.delete_exception, date, caller.now)
