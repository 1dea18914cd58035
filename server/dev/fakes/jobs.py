import logging
import threading
import time
from collections import deque
from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor, wait
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

from pydantic import JsonValue
from sqlalchemy import Engine

from damla.core.database import create_session_factory
from damla.core.jobs import JobContext, load_jobs, run_job
from damla.core.settings import Settings
from damla.gateways import Gateways
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.jobs import JobQueue
from dev.fakes.availability import FakeService

WORKER_THREAD_COUNT = 2
SCHEDULER_TICK_SECONDS = 1
WAIT_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EnqueuedJob:
    name: str
    arguments: list[JsonValue]
    queue: JobQueue
    is_low_priority: bool


class ThreadLocalQueue(threading.local):
    def __init__(self) -> None:
        self.jobs: deque[EnqueuedJob] = deque()


class FakeJobGateway(FakeService):
    """Runs jobs in this process: inside `enqueue`, or on threads within `run_in_background`."""

    def __init__(
        self,
        settings: Settings,
        engine: Engine,
        get_gateways: Callable[[], Gateways],
        get_now: Callable[[], datetime],
    ) -> None:
        self.enqueued: list[EnqueuedJob] = []
        self._settings = settings
        self._get_gateways = get_gateways
        self._get_now = get_now
        self._engine = engine
        self._inline_queue = ThreadLocalQueue()
        self._executor: ThreadPoolExecutor | None = None
        # A thread of their own keeps a backlog of PDFs from delaying sign-in mail and alerts.
        self._low_priority_executor = ThreadPoolExecutor(1, thread_name_prefix="low-priority-job")
        self._pending_futures: set[Future[None]] = set()

    def enqueue(
        self,
        job_name: str,
        arguments: list[JsonValue],
        *,
        queue: JobQueue = JobQueue.DEFAULT,
        is_low_priority: bool = False,
    ) -> None:
        self.check_availability()
        job = EnqueuedJob(job_name, arguments, queue, is_low_priority)
        if self._executor and is_low_priority and queue is JobQueue.DEFAULT:
            self._low_priority_executor.submit(self._run_job, job)
        elif self._executor:
            future = self._executor.submit(self._run_job, job)
            self._pending_futures.add(future)
            future.add_done_callback(self._pending_futures.discard)
        else:
            self.enqueued.append(job)
            self._run_inline(job)

    @contextmanager
    def run_in_background(self) -> Iterator[None]:
        """Run enqueued and periodic jobs on threads while the context is open."""
        stop_event = threading.Event()
        scheduler = threading.Thread(target=self._schedule_periodic_jobs, args=[stop_event])
        with ThreadPoolExecutor(WORKER_THREAD_COUNT, thread_name_prefix="job") as self._executor:
            scheduler.start()
            try:
                yield
            finally:
                stop_event.set()
                scheduler.join()
                self._executor = None
        self._low_priority_executor.shutdown(cancel_futures=True)

    def wait_for_pending_jobs(self) -> None:
        wait(self._pending_futures.copy(), WAIT_TIMEOUT_SECONDS)

    def close(self) -> None:
        self._engine.dispose()

    def _run_inline(self, job: EnqueuedJob) -> None:
        """Defer a job that another job enqueued, so that a thread holds one job connection."""
        queue = self._inline_queue.jobs
        queue.append(job)
        if len(queue) > 1:
            return
        while queue:
            self._run_job(queue[0])
            queue.popleft()

    def _run_job(self, job: EnqueuedJob) -> None:
        gateways = self._get_gateways()
        try:
            with create_session_factory(self._engine, gateways)() as session:
                context = JobContext(session, self._settings, gateways, self._get_now())
                run_job(context, job.name, job.arguments)
        except GatewayUnavailableError as error:
            logger.warning("Job %s is not retried in this process: %s", job.name, error)
        except Exception:
            logger.exception("Job %s failed", job.name)

    def _schedule_periodic_jobs(self, stop_event: threading.Event) -> None:
        intervals = {job.name: job.interval for job in load_jobs() if job.interval}
        due_times = dict.fromkeys(intervals, time.monotonic())
        while not stop_event.wait(SCHEDULER_TICK_SECONDS):
            for job_name, interval in intervals.items():
                if due_times[job_name] <= time.monotonic():
                    due_times[job_name] = time.monotonic() + interval.total_seconds()
                    self.enqueue(job_name, [])
