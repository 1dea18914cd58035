import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self, TypeVar

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.02
START_TIMEOUT_SECONDS = 300

T = TypeVar("T")


def wait_until(get_result: Callable[[], T | None], timeout_seconds: float = 60) -> T:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} had no result within {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


@dataclass
class LocalProcess:
    """A child process. `stop` and `start` simulate an outage on the same `port`."""

    command: Sequence[str | Path]
    port: int | None = None
    environment: Mapping[str, str] | None = None
    log_path: Path = Path(os.devnull)
    user: str | None = None
    _process: subprocess.Popen[bytes] = field(init=False, repr=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        """Return once the process listens on `port`, if it has one."""
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                user=self.user,
                process_group=0,
            )
        try:
            wait_until(self._is_listening, START_TIMEOUT_SECONDS)
        except BaseException:
            self.stop()
            raise

    def stop(self, stop_signal: signal.Signals = signal.SIGKILL) -> None:
        """A process cannot pass SIGKILL on, so that signal is sent to its children too."""
        if self.is_running():
            send_signal = os.killpg if stop_signal is signal.SIGKILL else os.kill
            send_signal(self._process.pid, stop_signal)
            self._process.wait()

    def is_running(self) -> bool:
        return self._process.poll() is None

    def _is_listening(self) -> bool:
        if not self.is_running():
            raise RuntimeError(f"{self.command} exited: {self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)


class RedisServer(LocalProcess):
    """Has no persistence, so stopping it loses every queued job."""

    def __init__(self) -> None:
        port = find_free_port()
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
        super().__init__(command, port)
        self.url = f"redis://{LOOPBACK_HOST}:{port}/0"
