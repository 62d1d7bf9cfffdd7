from collections.abc import Callable

import typer

from mudarraj.core.context import Context


def open_context(invocation: typer.Context) -> Context:
    """Build a command's context with the factory in `obj`, so that --help needs no settings."""
    create_context: Callable[[], Context] = invocation.obj
    context = create_context()
    invocation.call_on_close(context.database.close)
    return context
