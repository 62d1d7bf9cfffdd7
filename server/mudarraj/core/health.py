from fastapi import APIRouter
from sqlalchemy import text
from sqlalchemy.orm import Session

from mudarraj.core.context import ContextDependency
from mudarraj.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: str = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()


@router.get("/ready")
async def get_readiness(context: ContextDependency) -> Health:
    await context.database.run_read(check_connection)
    return Health()


def check_connection(session: Session) -> None:
    session.execute(text("SELECT version_num FROM alembic_version"))
