import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from celery import Celery

from damla.gateways.jobs import JobQueue
from dev.stack.mailbox import Mailbox
from dev.stack.processes import (
    LOOPBACK_HOST,
    START_TIMEOUT_SECONDS,
    LocalProcess,
    RedisServer,
    find_free_port,
    wait_until,
)

API_PROCESS_COUNT = 2
WORKER_CONCURRENCY = 2
CELERY_ARGUMENTS = ["celery", "--quiet", "--app=damla.worker"]


class LocalDeployment:
    """Two API processes, two workers, beat, Redis and an SMTP server, on a migrated database."""

    def __init__(self, database_url: str, output_directory: Path) -> None:
        self.redis = RedisServer()
        self.mailbox = Mailbox()
        self._output_directory = output_directory
        # Only libpq's variables are inherited, so that no setting points at a real service.
        self.environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "DATABASE_URL": database_url,
            "REDIS_URL": self.redis.url,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.mailbox.port),
            "SMTP_SECURITY": "none",
            "PUBLIC_URL": "https://damla.example",
            "PANEL_URL": "https://damla.example/panel",
            "SECRET_KEY": secrets.token_hex(),
            "STORAGE_DIRECTORY": str(output_directory / "storage"),
        }
        self.apis = [self._define_api(f"api-{index}") for index in range(API_PROCESS_COUNT)]
        self.api_urls = [f"http://{LOOPBACK_HOST}:{api.port}" for api in self.apis]
        self.worker = self._define_worker(JobQueue.DEFAULT)
        self.push_worker = self._define_worker(JobQueue.PUSH)
        schedule_option = f"--schedule={output_directory / 'schedule'}"
        self.beat = self._define_process("beat", [*CELERY_ARGUMENTS, "beat", schedule_option])

    @contextmanager
    def run(self) -> Iterator[None]:
        with self.mailbox.serve_smtp(), ExitStack() as exit_stack:
            for process in (self.redis, self.beat, self.worker, self.push_worker, *self.apis):
                exit_stack.enter_context(process)
            with Celery(broker=self.redis.url, set_as_current=False) as celery:
                worker_count = len(JobQueue)
                wait_until(
                    lambda: len(celery.control.ping(limit=worker_count) or []) == worker_count,
                    START_TIMEOUT_SECONDS,
                )
            yield

    def _define_api(self, name: str) -> LocalProcess:
        port = find_free_port()
        return self._define_process(name, ["damla.cli", "serve", f"--port={port}"], port)

    def _define_worker(self, queue: JobQueue) -> LocalProcess:
        options = [
            f"--queues={queue}",
            f"--hostname={queue}@%h",
            f"--concurrency={WORKER_CONCURRENCY}",
        ]
        return self._define_process(f"worker-{queue}", [*CELERY_ARGUMENTS, "worker", *options])

    def _define_process(
        self, name: str, module_arguments: list[str], port: int | None = None
    ) -> LocalProcess:
        command = [sys.executable, "-m", *module_arguments]
        log_path = self._output_directory / f"{name}.log"
        return LocalProcess(command, port, self.environment, log_path)
