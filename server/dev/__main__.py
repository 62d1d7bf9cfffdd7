"""The development entry point: the real server with demo data and stand-ins."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.context import create_dev_context, load_dev_settings
from dev.demo.accounts import STAFF_EMAIL, STUDENT_EMAIL, THERAPIST_EMAIL
from dev.demo.backoffice import ADMINISTRATOR_EMAIL
from dev.demo.loader import load_demo_data
from dev.mailer import CapturingMailer
from dev.router import create_dev_router
from mudarraj.app import create_app
from mudarraj.jobs import JOBS
from mudarraj.main import UVICORN_OPTIONS
from mudarraj.migrations.runner import migrate_database


def main() -> None:
    settings = load_dev_settings()
    migrate_database(settings)
    clock, mailer = AdjustableClock(), CapturingMailer()
    context = create_dev_context(settings, clock, mailer)
    context.database.write(load_demo_data, context)

    app = create_app(context, JOBS)
    app.include_router(create_dev_router(context, clock, mailer))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    print(f"API: http://localhost:{settings.port}")
    print(f"Back office: http://localhost:{settings.port}/admin as {ADMINISTRATOR_EMAIL}")
    print(f"Demo accounts: {STUDENT_EMAIL}, {STAFF_EMAIL}, {THERAPIST_EMAIL}", flush=True)
    uvicorn.run(app, host=settings.host, port=settings.port, log_level="warning", **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
