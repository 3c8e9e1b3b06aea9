"""Worker processes for engine calls, replaced when they crash or hang."""

import asyncio
import multiprocessing
import os
import sys
import threading
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool
from multiprocessing.process import BaseProcess
from typing import Any, ParamSpec, TypeVar

from pebble import ProcessExpired, ProcessPool

from murmo.engines.inference import InferenceError

_NICENESS_INCREMENT = 5

P = ParamSpec("P")
T = TypeVar("T")


class WorkerPool:
    """Runs functions in up to `process_count` processes, which start when first needed.

    Each process is a pebble pool of its own. The most recently used one takes the next call, so
    under light load a single process holds the models in memory.
    """

    def __init__(self, process_count: int, *, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        self._capacity = asyncio.Semaphore(process_count)
        self._workers: set[ProcessPool] = set()
        self._idle_workers: list[ProcessPool] = []
        self._calls: set[asyncio.Future[Any]] = set()
        self._is_stopped = False

    async def run(self, function: Callable[P, T], /, *args: P.args, **kwargs: P.kwargs) -> T:
        """Return `function(*args, **kwargs)` from a worker, or raise `InferenceError`.

        A call whose process dies is retried once, since the process may have died while idle.
        """
        async with self._capacity:
            try:
                try:
                    return await self._run_once(function, *args, **kwargs)
                except (ProcessExpired, BrokenProcessPool):
                    return await self._run_once(function, *args, **kwargs)
            except Exception as error:
                raise InferenceError(f"{function.__name__} failed: {error!r}") from error

    async def stop(self) -> None:
        """End every process. Running and later calls raise `InferenceError`."""
        self._is_stopped = True
        await asyncio.gather(*map(self._stop_worker, list(self._workers)))
        # A stopped pebble pool never resolves the futures of its unfinished tasks.
        for call in self._calls:
            if not call.done():
                call.set_exception(RuntimeError("The worker pool is stopped."))

    async def _run_once(self, function: Callable[P, T], /, *args: P.args, **kwargs: P.kwargs) -> T:
        worker = await self._take_worker()
        call = asyncio.wrap_future(worker.submit(function, self._timeout_seconds, *args, **kwargs))
        self._calls.add(call)
        try:
            result = await call
        except BaseException:
            # After a crash, a timeout or a cancellation the process is in an unknown state.
            await self._stop_worker(worker)
            raise
        finally:
            self._calls.discard(call)
        self._idle_workers.append(worker)
        return result

    async def _take_worker(self) -> ProcessPool:
        while self._idle_workers:
            worker = self._idle_workers.pop()
            if worker.active:
                return worker
            await self._stop_worker(worker)
        if self._is_stopped:
            raise RuntimeError("The worker pool is stopped.")
        # Forking would copy the server's threads, sockets and database connections.
        context = multiprocessing.get_context("spawn")
        worker = ProcessPool(max_workers=1, initializer=_initialize_process, context=context)
        self._workers.add(worker)
        return worker

    async def _stop_worker(self, worker: ProcessPool) -> None:
        if worker in self._workers:
            self._workers.remove(worker)
            worker.stop()  # type: ignore[no-untyped-call]
            await asyncio.to_thread(worker.join)


def _initialize_process() -> None:
    if sys.platform != "win32":
        os.nice(_NICENESS_INCREMENT)
    if parent := multiprocessing.parent_process():
        threading.Thread(target=_exit_with_parent, args=(parent,), daemon=True).start()


def _exit_with_parent(parent: BaseProcess) -> None:
    """End this process when `parent` ends, also by SIGKILL, which runs none of its cleanup."""
    parent.join()
    os._exit(1)
