from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from mudarraj.auth.router import router as auth_router
from mudarraj.backoffice.mount import mount_backoffice
from mudarraj.catalogue.router import router as catalogue_router
from mudarraj.checkout.router import router as checkout_router
from mudarraj.core.body_limit import BodyLimitMiddleware
from mudarraj.core.context import Context, Job
from mudarraj.core.error_handlers import ErrorResponse, register_error_handlers
from mudarraj.core.health import router as health_router
from mudarraj.core.middleware import RequestMiddleware
from mudarraj.enrolments.router import router as enrolments_router
from mudarraj.focus.router import router as focus_router
from mudarraj.jobs import create_scheduler
from mudarraj.media.router import router as media_router
from mudarraj.notes.router import router as notes_router
from mudarraj.notifications.router import router as notifications_router
from mudarraj.passkeys.router import router as passkeys_router
from mudarraj.payments.router import router as payments_router
from mudarraj.plans.router import router as plans_router
from mudarraj.privacy.router import router as privacy_router
from mudarraj.profiles.router import router as profiles_router
from mudarraj.progress.router import router as progress_router
from mudarraj.questions.router import router as questions_router
from mudarraj.therapy.router import router as therapy_router
from mudarraj.transcripts.router import router as transcripts_router

MAX_BODY_SIZE = 1024 * 1024

# Routes are matched in order, so the most frequently called routers come first.
ROUTERS = [
    health_router,
    progress_router,
    enrolments_router,
    catalogue_router,
    media_router,
    auth_router,
    profiles_router,
    notifications_router,
    questions_router,
    plans_router,
    focus_router,
    notes_router,
    transcripts_router,
    therapy_router,
    payments_router,
    checkout_router,
    passkeys_router,
    privacy_router,
]


def create_app(context: Context, jobs: Sequence[Job] = ()) -> FastAPI:
    """Build the API and the back office. `jobs` run on their intervals while the app is served."""

    @asynccontextmanager
    async def run_scheduler(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context, jobs)
        scheduler.start()
        yield
        scheduler.shutdown()

    app = FastAPI(
        title="Mudarraj",
        version=version("mudarraj"),
        lifespan=run_scheduler,
        # The documentation page loads from a CDN, and telemetry would record request paths.
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "operation_spans": False},
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_SIZE)
    app.add_middleware(RequestMiddleware, clock=context.clock)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_backoffice(app, context)
    return app
