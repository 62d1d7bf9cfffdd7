from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Cursor, Page
from mudarraj.payments import service
from mudarraj.payments.schemas import PaymentDetail

router = APIRouter(tags=["payments"])


@router.get("/payments")
async def list_payments(
    caller: CallerDependency, cursor: Cursor | None = None
) -> Page[PaymentDetail]:
    return await caller.run_read(service.list_payments, cursor)
