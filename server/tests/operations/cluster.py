"""A whole deployment on instances of its own: PostgreSQL, Redis, two APIs and Celery."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.databases import prepare_database
from dev.settings import DevSettings
from tests.mail import Inbox, receive_mail
from tests.processes import ApiProgram, Program, build_environment, find_free_port, is_listening
from twodown.settings import Settings

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "twodown.main_worker"]


@dataclass
class Cluster:
    settings: Settings
    postgres: Program
    redis: Program
    writer_api: ApiProgram
    viewer_api: ApiProgram
    worker: Program
    inbox: Inbox


def find_postgres_directory():
    """Debian keeps the server's programs off PATH."""
    paths = [
        shutil.which("initdb"),
        *sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"))[::-1],
    ]
    initdb_path = next(filter(None, paths), None)
    if initdb_path is None:
        raise FileNotFoundError("initdb must be on PATH or in /usr/lib/postgresql")
    return Path(initdb_path).resolve().parent


def create_postgres(directory, port):
    programs = find_postgres_directory()
    data_directory = directory / "postgres"
    data_directory.mkdir()
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    if user:
        directory.chmod(0o755)
        shutil.chown(data_directory, user)
    subprocess.run(
        [programs / "initdb", "--no-sync", "-A", "trust", "-U", "twodown", "-E", "UTF8", "."],
        cwd=data_directory,
        user=user,
        check=True,
        capture_output=True,
    )
    address = ["-h", "127.0.0.1", "-p", str(port)]
    return Program(
        command=[programs / "postgres", "-D", ".", "-k", "", *address],
        log_path=directory / "postgres.log",
        is_ready=lambda: subprocess.run([programs / "pg_isready", "-q", *address]).returncode == 0,
        directory=data_directory,
        user=user,
        # An immediate shutdown: the next start goes through crash recovery.
        stop_signal=signal.SIGQUIT,
    )


def create_redis(directory, port):
    return Program(
        command=["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""],
        log_path=directory / "redis.log",
        is_ready=lambda: is_listening(port),
        directory=directory,
    )


def create_worker(directory, settings):
    return Program(
        command=[*CELERY_COMMAND, "worker", "--pool", "threads", "--without-mingle"],
        log_path=directory / "worker.log",
        environment=build_environment(settings),
    )


def create_scheduler(directory, settings):
    return Program(
        command=[*CELERY_COMMAND, "beat", "--schedule", directory / "schedule"],
        log_path=directory / "scheduler.log",
        environment=build_environment(settings),
    )


@contextmanager
def run_cluster():
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        postgres_port, redis_port = find_free_port(), find_free_port()
        settings = DevSettings(
            database_url=f"postgresql://twodown@127.0.0.1:{postgres_port}/twodown",
            redis_url=f"redis://127.0.0.1:{redis_port}",
            redis_prefix="twodown",
            public_url="https://twodown.test",
            media_directory=directory / "media",
            log_level="INFO",
            heartbeat_interval_seconds=0.5,
            viewer_count_interval_seconds=0.05,
        )
        inbox = stack.enter_context(receive_mail(settings))
        postgres = stack.enter_context(create_postgres(directory, postgres_port))
        redis = stack.enter_context(create_redis(directory, redis_port))
        prepare_database(settings.database_url)
        yield Cluster(
            settings=settings,
            postgres=postgres,
            redis=redis,
            inbox=inbox,
            worker=stack.enter_context(create_worker(directory, settings)),
            writer_api=stack.enter_context(ApiProgram(settings, directory)),
            viewer_api=stack.enter_context(ApiProgram(settings, directory)),
        )
