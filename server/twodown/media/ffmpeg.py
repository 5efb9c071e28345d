"""Runs ffprobe and ffmpeg on untrusted MP4 and QuickTime files.

The functions block, so async code calls them through `asyncio.to_thread`.
"""

import subprocess
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel, ValidationError

MAX_PIXELS = 4096 * 2304
PROBE_TIMEOUT_SECONDS = 10

# Without these, a playlist or a data reference inside the upload makes ffmpeg read other files.
INPUT_RESTRICTIONS = (
    *("-protocol_whitelist", "file"),
    *("-format_whitelist", "mov"),
    # Android's trimmer falls back to mpeg4 when the hardware encoders fail.
    *("-codec_whitelist", "h264,hevc,mpeg4,aac,opus"),
    *("-f", "mov"),
    *("-enable_drefs", "0"),
    *("-max_pixels", str(MAX_PIXELS)),
)
HDR_TRANSFER_FUNCTIONS = frozenset({"smpte2084", "arib-std-b67"})


class InvalidVideoError(Exception):
    """The file is not a video that ffmpeg can read within the restrictions and the timeout."""


@dataclass(frozen=True)
class VideoInfo:
    """The first video and audio stream of a file. `width` and `height` are after rotation."""

    duration_seconds: float
    width: int
    height: int
    video_codec: str
    pixel_format: str
    is_hdr: bool
    audio_codec: str | None


class _SideData(BaseModel):
    rotation: int = 0


class _Stream(BaseModel):
    codec_type: str = ""
    codec_name: str = ""
    width: int = 0
    height: int = 0
    pix_fmt: str = ""
    color_transfer: str = ""
    side_data_list: list[_SideData] = []


class _Format(BaseModel):
    duration: float


class _ProbeOutput(BaseModel):
    streams: list[_Stream]
    format: _Format


def probe_video(source: Path) -> VideoInfo:
    """Describe `source`, or raise InvalidVideoError if it has no usable video stream."""
    output = _run_command(
        ["ffprobe", *_get_input_arguments(source), "-show_streams", "-show_format", "-of", "json"],
        PROBE_TIMEOUT_SECONDS,
    )
    try:
        probe = _ProbeOutput.model_validate_json(output.decode(errors="replace"))
    except ValidationError as error:
        raise InvalidVideoError(f"ffprobe reported no duration for {source.name}") from error

    video = next((stream for stream in probe.streams if stream.codec_type == "video"), None)
    audio = next((stream for stream in probe.streams if stream.codec_type == "audio"), None)
    if video is None or not video.pix_fmt or not 0 < video.width * video.height <= MAX_PIXELS:
        raise InvalidVideoError(f"{source.name} has no decodable video stream")

    is_sideways = any(side_data.rotation % 180 == 90 for side_data in video.side_data_list)
    return VideoInfo(
        duration_seconds=probe.format.duration,
        width=video.height if is_sideways else video.width,
        height=video.width if is_sideways else video.height,
        video_codec=video.codec_name,
        pixel_format=video.pix_fmt,
        is_hdr=video.color_transfer in HDR_TRANSFER_FUNCTIONS,
        audio_codec=audio.codec_name if audio else None,
    )


def run_ffmpeg(source: Path, output_arguments: Sequence[str], *, timeout_seconds: float) -> None:
    """Run ffmpeg with `source` as its only input, or raise InvalidVideoError.

    `output_arguments` follow the input and end with the output path, which is overwritten.
    Generated input, such as silence, belongs in a filter graph (`anullsrc`).
    """
    _run_command(
        ["ffmpeg", "-nostdin", "-y", *_get_input_arguments(source), *output_arguments],
        timeout_seconds,
    )


def _get_input_arguments(source: Path) -> list[str]:
    return ["-loglevel", "error", *INPUT_RESTRICTIONS, "-i", f"file:{source}"]


def _run_command(command: list[str], timeout_seconds: float) -> bytes:
    try:
        result = subprocess.run(command, capture_output=True, timeout=timeout_seconds, check=False)
    except subprocess.TimeoutExpired as error:
        raise InvalidVideoError(f"{command[0]} exceeded {timeout_seconds} s") from error

    error_output = result.stderr.decode(errors="replace")[-500:].strip()
    # A signal (negative, or 255 when ffmpeg handles it) or a full disk is not the input's fault.
    if result.returncode < 0 or result.returncode == 255 or "No space left" in error_output:
        raise OSError(f"{command[0]} stopped with status {result.returncode}: {error_output}")
    if result.returncode != 0:
        raise InvalidVideoError(f"{command[0]} exited with {result.returncode}: {error_output}")
    return result.stdout
