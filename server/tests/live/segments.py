"""Factories and readers for HLS segments."""

import json
import subprocess
from datetime import UTC, datetime, timedelta
from pathlib import Path

from twodown.live.timeline import Segment, plan_segment

START = datetime(2027, 1, 10, 9, 41, tzinfo=UTC)


def plan_segments(*start_offsets_seconds: float, recorded_seconds: float = 4) -> list[Segment]:
    segments: list[Segment] = []
    for offset in start_offsets_seconds:
        previous = segments[-1] if segments else None
        segments.append(plan_segment(previous, START + timedelta(seconds=offset), recorded_seconds))
    return segments


def list_segment_names(playlist: str) -> list[str]:
    return [line for line in playlist.splitlines() if not line.startswith("#")]


def probe_stream(path: Path, stream_type: str) -> dict:
    """Return ffprobe's fields for the "v" or "a" stream, with its packets under "packets"."""
    command = ["ffprobe", "-loglevel", "error", "-select_streams", stream_type, "-of", "json"]
    output = json.loads(subprocess.check_output([*command, "-show_streams", "-show_packets", path]))
    return {**output["streams"][0], "packets": output["packets"]}


def read_frames(path: Path, width: int = 32, height: int = 32) -> list[bytes]:
    """Return each frame as `width` x `height` grey levels."""
    pixels = _decode(path, "-s", f"{width}x{height}", "-pix_fmt", "gray", "-f", "rawvideo")
    size = width * height
    return [pixels[offset : offset + size] for offset in range(0, len(pixels), size)]


def read_samples(path: Path) -> list[int]:
    """Return the audio as 16-bit mono samples at 48 kHz."""
    return memoryview(_decode(path, "-ac", "1", "-f", "s16le")).cast("h").tolist()


def measure_difference(first: bytes, second: bytes) -> float:
    """Return the mean absolute difference between two frames, from 0 to 255."""
    return sum(abs(a - b) for a, b in zip(first, second, strict=True)) / len(first)


def _decode(path: Path, *output_arguments: str) -> bytes:
    command = ["ffmpeg", "-nostdin", "-loglevel", "error", "-i", path, *output_arguments, "-"]
    return subprocess.check_output(command)
