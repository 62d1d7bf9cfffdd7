import asyncio
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from queue import Queue
from random import Random

import pytest

from mudarraj.jobs import run_jobs
from mudarraj.therapy.policy import HOLD_DURATION
from tests.faults.invariants import assert_consistent_payments, find_lost_writes, list_payment_ids
from tests.faults.write_load import MIN_WRITES_PER_STUDENT, create_student_loads
from tests.support.processes import run_server

SQLITE_SERIES_COUNT = 5
KILLS_PER_SERIES = 10
STUDENTS_PER_KILL = 6
ACKNOWLEDGEMENT_TIMEOUT_SEC = 60


def kill_during_writes(server, loads, acknowledgement_count):
    """Send SIGKILL after `acknowledgement_count` writes. Return how many loads it interrupted."""
    acknowledgements = Queue()
    with ThreadPoolExecutor(len(loads)) as executor:
        results = executor.map(lambda load: load.run_writes(acknowledgements), loads)
        try:
            for _ in range(acknowledgement_count):
                acknowledgements.get(timeout=ACKNOWLEDGEMENT_TIMEOUT_SEC)
        finally:
            server.process.kill()
            interrupted_count = sum(results)
    return interrupted_count


@pytest.mark.parametrize(
    ("template_storage", "seed"),
    [*(("sqlite", seed) for seed in range(SQLITE_SERIES_COUNT)), ("postgresql", 0)],
    indirect=["template_storage"],
)
def test_sigkill_loses_no_acknowledged_write_and_half_applies_none(
    settings, context, factory, clock, seed
):
    with run_server(settings, port=settings.port):
        loads = create_student_loads(factory, KILLS_PER_SERIES * STUDENTS_PER_KILL)
    # An open connection here would spare the restarted server the recovery of SQLite's WAL.
    context.database.close()
    random, interrupted_count = Random(seed), 0

    for start in range(0, len(loads), STUDENTS_PER_KILL):
        acknowledgement_count = random.randint(1, STUDENTS_PER_KILL * MIN_WRITES_PER_STUDENT)
        with run_server(settings, port=settings.port) as server:
            interrupted_count += kill_during_writes(
                server, loads[start : start + STUDENTS_PER_KILL], acknowledgement_count
            )
    pending_count = len(list_payment_ids(context, "pending"))
    clock.advance(HOLD_DURATION)
    asyncio.run(run_jobs(context))

    step_counts = Counter(step for load in loads for step in load.responses)
    print(f"{step_counts=} {interrupted_count=} {pending_count=}")
    assert interrupted_count >= KILLS_PER_SERIES
    assert find_lost_writes(context, loads) == []
    assert_consistent_payments(context)
