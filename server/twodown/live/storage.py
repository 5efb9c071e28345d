"""The files of one stream: pending uploads, published segments and the playlist."""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from operator import attrgetter
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from twodown.media.ffmpeg import VideoInfo, probe_video
from twodown.media.files import replace_atomically

LIVE_DIRECTORY_NAME = "live"


class Upload(BaseModel, frozen=True):
    """A recording that waits to be packaged."""

    sequence: int
    recorded_at: datetime
    file_name: str
    # Kept from the upload's validation, because starting ffprobe is costly.
    video: VideoInfo


class StreamDirectory:
    """`<media_directory>/live/<room_name>`. The methods block."""

    def __init__(self, media_directory: Path, room_name: str) -> None:
        self.path = media_directory / LIVE_DIRECTORY_NAME / room_name
        self.playlist_path = self.path / "playlist.m3u8"
        self.state_path = self.path / "state.json"

    def exists(self) -> bool:
        return self.path.exists()

    def generate_upload_path(self) -> Path:
        return self.path / f"{uuid4().hex}.upload"

    def add_upload(self, path: Path, sequence: int, recorded_at: datetime) -> None:
        """List the complete file at `path` as pending, or delete it if `probe_video` raises."""
        try:
            video = probe_video(path)
        except Exception:
            path.unlink(missing_ok=True)
            raise
        upload = Upload(
            sequence=sequence, recorded_at=recorded_at, file_name=path.name, video=video
        )
        with replace_atomically(self.path / f"{path.name}.json") as manifest_path:
            manifest_path.write_text(upload.model_dump_json())

    def list_uploads(self) -> list[Upload]:
        """Return the pending uploads in sequence order."""
        uploads = [
            Upload.model_validate_json(path.read_bytes())
            for path in self.path.glob("*.upload.json")
        ]
        return sorted(uploads, key=attrgetter("sequence"))

    def delete_upload(self, upload: Upload) -> None:
        (self.path / f"{upload.file_name}.json").unlink()
        (self.path / upload.file_name).unlink()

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
