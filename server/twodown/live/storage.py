"""The files of one stream: pending uploads, published segments and the playlist."""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

LIVE_DIRECTORY_NAME = "live"


@dataclass(frozen=True, order=True)
class Upload:
    sequence: int
    recorded_at: datetime
    path: Path


class StreamDirectory:
    """`<media_directory>/live/<room_name>`. The methods block."""

    def __init__(self, media_directory: Path, room_name: str) -> None:
        self.path = media_directory / LIVE_DIRECTORY_NAME / room_name
        self.playlist_path = self.path / "playlist.m3u8"
        self.state_path = self.path / "state.json"

    def exists(self) -> bool:
        return self.path.exists()

    def get_upload_path(self, sequence: int, recorded_at: datetime) -> Path:
        return self.path / f"{sequence}_{round(recorded_at.timestamp() * 1000)}.upload"

    def list_uploads(self) -> list[Upload]:
        """Return the pending uploads in sequence order."""
        return sorted(_parse_upload(path) for path in self.path.glob("*.upload"))

    @contextmanager
    def lock(self) -> Iterator[None]:
        """Exclude other threads and processes. The kernel releases a crashed holder's lock."""
        with (self.path / "lock").open("w") as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            yield

    def delete(self) -> None:
        shutil.rmtree(self.path, ignore_errors=True)


def list_room_names(media_directory: Path) -> list[str]:
    return [path.name for path in (media_directory / LIVE_DIRECTORY_NAME).glob("*")]


def _parse_upload(path: Path) -> Upload:
    sequence, recorded_at_ms = path.stem.split("_")
    return Upload(int(sequence), datetime.fromtimestamp(int(recorded_at_ms) / 1000, UTC), path)
