"""The production entry point."""

import gc
import logging
import os
from typing import Any

from fastapi import FastAPI

from mudarraj.app import create_app
from mudarraj.core.clock import SystemClock
from mudarraj.core.context import Context
from mudarraj.core.database import Database
from mudarraj.core.mailer import SmtpMailer
from mudarraj.core.settings import load_settings
from mudarraj.jobs import JOBS
from mudarraj.migrations.runner import require_current_schema
from mudarraj.payments.gateways import create_payment_gateways

logger = logging.getLogger(__name__)

GC_THRESHOLDS = (2000, 10, 500)

UVICORN_OPTIONS: dict[str, Any] = {
    # RequestMiddleware writes the access log, without media tokens, and the Date header.
    "access_log": False,
    "date_header": False,
    "server_header": False,
    # Longer than the 15 s between a viewer's progress reports, so the connection is reused.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 20,
    "ws_max_size": 4096,
    "ws_per_message_deflate": False,
}


def create_production_context() -> Context:
    settings = load_settings()
    database = Database(settings)
    database.read(require_current_schema, settings)
    clock = SystemClock()
    return Context(
        settings=settings,
        database=database,
        clock=clock,
        mailer=SmtpMailer(settings),
        push_gateway=None,
        payment_gateways=create_payment_gateways(settings, database, clock),
    )


def tune_garbage_collector() -> None:
    """A full collection stops every request while it visits the objects of each connection.

    By default one runs every few seconds under load, and finds almost nothing to free.
    """
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def create_production_app() -> FastAPI:
    app = create_app(create_production_context(), JOBS)
    tune_garbage_collector()
    # The only trace of a worker that died: uvicorn replaces it without a warning.
    logger.info("process started", extra={"fields": {"pid": os.getpid()}})
    return app
