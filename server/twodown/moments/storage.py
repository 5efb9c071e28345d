"""Each Moment's files live in `<media_directory>/moments/<media_key>`."""

import asyncio
import fcntl
import secrets
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

DIRECTORY_NAME = "moments"
MEDIA_URL_PREFIX = "/media/moments"
VIDEO_NAME = "video.mp4"
THUMBNAIL_NAME = "thumbnail.jpg"
MEDIA_KEY_BYTES = 16
MEDIA_KEY_PATTERN = r"^[0-9a-f]{32}$"


def generate_media_key() -> str:
    return secrets.token_hex(MEDIA_KEY_BYTES)


class MomentDirectory:
    def __init__(self, media_directory: Path, media_key: str) -> None:
        self.path = media_directory / DIRECTORY_NAME / media_key
        self.upload_path = self.path / "upload"
        self.video_path = self.path / VIDEO_NAME
        self.thumbnail_path = self.path / THUMBNAIL_NAME

    @contextmanager
    def lock_upload(self) -> Iterator[None]:
        """Raise BlockingIOError if another worker holds the lock. A crash releases it."""
        with self.upload_path.open("r+b") as upload:
            fcntl.flock(upload, fcntl.LOCK_EX | fcntl.LOCK_NB)
            yield

    async def delete(self) -> None:
        await asyncio.to_thread(shutil.rmtree, self.path, ignore_errors=True)


def list_media_keys(media_directory: Path, modified_before: datetime) -> list[str]:
    paths = (media_directory / DIRECTORY_NAME).glob("*")
    return [path.name for path in paths if path.stat().st_mtime < modified_before.timestamp()]
