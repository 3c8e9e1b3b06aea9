import asyncio
import os
import subprocess
import sys
import time

import psutil
import pytest

from murmo.engines.inference import InferenceError
from murmo.engines.worker_pool import WorkerPool

PARENT_SCRIPT = """
import asyncio, os, time
from murmo.engines.worker_pool import WorkerPool

async def main():
    pool = WorkerPool(1, timeout_seconds=60)
    process_id = await pool.run(os.getpid)
    call = asyncio.create_task(pool.run(time.sleep, 60))
    await asyncio.sleep(0.2)
    print(process_id, flush=True)
    await call

asyncio.run(main())
"""


def is_running(process_id):
    try:
        return psutil.Process(process_id).status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


@pytest.fixture
async def pool():
    pool = WorkerPool(2, timeout_seconds=1)
    yield pool
    await pool.stop()


async def test_sequential_calls_reuse_one_process(pool):
    assert await pool.run(os.getpid) == await pool.run(os.getpid) != os.getpid()


async def test_concurrent_calls_use_at_most_the_process_count(pool):
    process_ids = await asyncio.gather(*(pool.run(os.getpid) for _ in range(6)))

    assert len(set(process_ids)) == 2


async def test_workers_run_at_a_lower_priority(pool):
    assert psutil.Process(await pool.run(os.getpid)).nice() > psutil.Process().nice()


async def test_reports_an_exception_as_an_inference_error(pool):
    with pytest.raises(InferenceError, match="ZeroDivisionError"):
        await pool.run(divmod, 1, 0)


async def test_replaces_a_process_that_crashes_during_a_call(pool):
    with pytest.raises(InferenceError):
        await pool.run(os._exit, 1)

    assert await pool.run(abs, -1) == 1


async def test_a_process_killed_while_idle_fails_no_call(pool):
    process_id = await pool.run(os.getpid)
    psutil.Process(process_id).kill()

    assert await pool.run(os.getpid) != process_id


async def test_replaces_a_hung_process(pool):
    process_id = await pool.run(os.getpid)

    with pytest.raises(InferenceError, match="Timeout"):
        await pool.run(time.sleep, 60)

    assert not is_running(process_id)
    assert await pool.run(abs, -1) == 1


async def test_stop_ends_the_process_and_fails_its_call(pool):
    process_id = await pool.run(os.getpid)
    call = asyncio.create_task(pool.run(time.sleep, 60))
    await asyncio.sleep(0.1)

    await pool.stop()

    assert not is_running(process_id)
    with pytest.raises(InferenceError):
        await call


def test_a_busy_worker_exits_when_its_parent_is_killed():
    with subprocess.Popen([sys.executable, "-c", PARENT_SCRIPT], stdout=subprocess.PIPE) as parent:
        worker_id = int(parent.stdout.readline())
        parent.kill()

    deadline = time.monotonic() + 10
    while is_running(worker_id) and time.monotonic() < deadline:
        time.sleep(0.05)
    assert not is_running(worker_id)
