import asyncio
import json
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from queue import Queue
from random import Random

import pytest

from mudarraj.core.settings import Settings
from mudarraj.jobs import run_jobs
from mudarraj.therapy.policy import HOLD_DURATION
from tests.faults.invariants import assert_consistent_payments, find_lost_writes
from tests.faults.write_load import MIN_WRITES_PER_STUDENT, create_student_loads
from tests.support.processes import run_server, wait_until

SQLITE_SERIES_COUNT = 5
KILLS_PER_SERIES = 10
STUDENTS_PER_KILL = 6
ACKNOWLEDGEMENT_TIMEOUT_SEC = 60
DEFAULT_PROCESS_COUNT = Settings.model_fields["process_count"].default


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


def list_worker_pids(log_path):
    lines = log_path.read_text().splitlines()
    return [json.loads(line)["pid"] for line in lines if '"process started"' in line]


@contextmanager
def run_default_server(settings, log_path):
    """Yield once every worker has started, so that all of them share the load."""
    settings = settings.model_copy(update={"process_count": DEFAULT_PROCESS_COUNT})
    with (
        log_path.open("w") as log_file,
        run_server(settings, log_file, port=settings.port) as server,
    ):
        wait_until(lambda: len(list_worker_pids(log_path)) == DEFAULT_PROCESS_COUNT)
        yield server


def kill_during_writes(server, loads, acknowledgement_count):
    """Send SIGKILL after `acknowledgement_count` writes. Return how many loads it interrupted."""
    acknowledgements = Queue()
    with ThreadPoolExecutor(len(loads)) as executor:
        results = executor.map(lambda load: load.run_writes(acknowledgements), loads)
        try:
            for _ in range(acknowledgement_count):
                acknowledgements.get(timeout=ACKNOWLEDGEMENT_TIMEOUT_SEC)
        finally:
            server.kill()
            interrupted_count = sum(results)
    return interrupted_count


@pytest.mark.parametrize(
    ("template_storage", "seed"),
    [*(("sqlite", seed) for seed in range(SQLITE_SERIES_COUNT)), ("postgresql", 0)],
    indirect=["template_storage"],
)
def test_sigkill_loses_no_acknowledged_write_and_half_applies_none(
    settings, context, factory, clock, log_path, seed
):
    with run_server(settings, port=settings.port):
        loads = create_student_loads(factory, KILLS_PER_SERIES * STUDENTS_PER_KILL)
    # An open connection here would spare the restarted server the recovery of SQLite's WAL.
    context.database.close()
    random, interrupted_count = Random(seed), 0

    for start in range(0, len(loads), STUDENTS_PER_KILL):
        acknowledgement_count = random.randint(1, STUDENTS_PER_KILL * MIN_WRITES_PER_STUDENT)
        with run_default_server(settings, log_path) as server:
            interrupted_count += kill_during_writes(
                server, loads[start : start + STUDENTS_PER_KILL], acknowledgement_count
            )
    clock.advance(HOLD_DURATION)
    asyncio.run(run_jobs(context))

    assert interrupted_count >= KILLS_PER_SERIES
    assert find_lost_writes(context, loads) == []
    assert_consistent_payments(context)


@pytest.mark.parametrize("template_storage", ["sqlite"], indirect=True)
def test_killed_workers_are_replaced(settings, student, log_path):
    with run_default_server(settings, log_path):
        for pid in list_worker_pids(log_path):
            os.kill(pid, signal.SIGKILL)
        wait_until(lambda: len(list_worker_pids(log_path)) == 2 * DEFAULT_PROCESS_COUNT)

        assert student.patch("/me", json={"displayName": "Layla"}).status_code == 200
