import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from typing import TypeVar

Result = TypeVar("Result")


async def run_in_pool(pool: ThreadPoolExecutor, call: Callable[[], Result]) -> Result:
    """Run `call` on a thread of `pool`, with the request id of the caller.

    Unlike an AnyIO limiter, a pool starts its next call without waiting for a busy event loop.
    """
    return await asyncio.get_running_loop().run_in_executor(pool, copy_context().run, call)
