"""Programs that tests and benchmarks start on loopback ports, and stop again."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from twodown.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 30
# Replaces the defaults of DevSettings that a production entry point refuses.
PRODUCTION_OVERRIDES = {
    "operator_email": "operator@twodown.example",
    "mail_from": "server@twodown.example",
    "app_store_id": None,
}


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@dataclass
class Program:
    """A child process that can be stopped and started again. Its output goes to `log_path`."""

    command: Sequence[str | Path]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    directory: Path = SERVER_DIRECTORY
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.directory,
                env={**os.environ, **self.environment},
                user=self.user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self.is_ready():
            if self.process.poll() is not None or time.monotonic() > deadline:
                self.stop(signal.SIGKILL)
                raise RuntimeError(f"{self.command} did not start:\n{self.log_path.read_text()}")
            time.sleep(0.05)

    def stop(self, stop_signal: signal.Signals | None = None) -> None:
        self.process.send_signal(stop_signal or self.stop_signal)
        try:
            self.process.wait(STOP_TIMEOUT_SECONDS)
        finally:
            self.process.kill()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the variables that make a production entry point load `settings`."""
    values = settings.model_copy(update=PRODUCTION_OVERRIDES).model_dump(
        mode="json", exclude_none=True, exclude={"mail_password"}
    )
    return {
        name.upper(): str(value) for name, value in values.items() if not isinstance(value, list)
    }


class ApiProgram(Program):
    """One process of the API, started as docs/deployment.md describes."""

    def __init__(
        self,
        settings: Settings,
        log_directory: Path,
        module: str = "twodown.main",
        **environment: str,
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        super().__init__(
            command=[sys.executable, "-m", module, "--port", str(self.port)],
            log_path=log_directory / f"api-{self.port}.log",
            is_ready=lambda: is_listening(self.port),
            environment=build_environment(settings) | environment,
        )
