from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy.orm import Session

from dev.clock import AdjustableClock
from dev.mailer import CapturingMailer
from mudarraj.accounts.schemas import DisplayName
from mudarraj.accounts.service import get_or_create_user
from mudarraj.auth.devices import sign_in_device
from mudarraj.auth.schemas import CodeRequest, SignInResponse
from mudarraj.core.context import Context
from mudarraj.core.mailer import Mail
from mudarraj.core.schemas import Email, Page, Schema
from mudarraj.jobs import run_jobs


class ClockAdvance(Schema):
    advance_sec: Annotated[float, Field(ge=0)]


class ClockState(Schema):
    now: datetime


class SessionRequest(CodeRequest):
    display_name: DisplayName | None = None


def create_session(session: Session, context: Context, request: SessionRequest) -> SignInResponse:
    now = context.clock.now()
    user = get_or_create_user(session, request.email, request.locale, now)
    user.display_name = request.display_name or user.display_name
    return sign_in_device(session, context.settings.secret_key, user, "Test phone", now)


def create_dev_router(
    context: Context, clock: AdjustableClock, mailer: CapturingMailer
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail(to: Email) -> Page[Mail]:
        return Page(items=[mail for mail in mailer.messages if mail.to == to])

    @router.post("/clock")
    async def advance_clock(body: ClockAdvance) -> ClockState:
        clock.advance(timedelta(seconds=body.advance_sec))
        await run_jobs(context)
        return ClockState(now=clock.now())

    @router.post("/sessions")
    async def sign_in_without_code(body: SessionRequest) -> SignInResponse:
        return await context.database.run_write(create_session, context, body)

    return router
