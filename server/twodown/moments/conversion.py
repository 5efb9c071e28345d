"""Turns an uploaded clip into an MP4 that every browser plays, and a thumbnail."""

from dataclasses import replace
from pathlib import Path

from twodown.media.ffmpeg import InvalidVideoError, VideoInfo, probe_video, run_ffmpeg

MAX_DURATION_SECONDS = 30
# A recorder overshoots its limit by a few frames. The excess is cut off.
MAX_INPUT_DURATION_SECONDS = 31
TRUNCATION_TOLERANCE_SECONDS = 0.5
CONVERSION_TIMEOUT_SECONDS = 240
THUMBNAIL_TIMEOUT_SECONDS = 20
MAX_TRANSCODED_SIZE = 1280
MAX_THUMBNAIL_SIZE = 640

BROWSER_PIXEL_FORMATS = frozenset({"yuv420p", "yuvj420p"})
TONE_MAPPING_FILTER = (
    "zscale=transfer=linear:npl=100,format=gbrpf32le,zscale=primaries=bt709,"
    "tonemap=hable:desat=0,zscale=transfer=bt709:matrix=bt709:range=tv"
)


class ClipTooLongError(Exception):
    """The clip is longer than MAX_INPUT_DURATION_SECONDS."""


def convert_clip(source: Path, video_path: Path, thumbnail_path: Path) -> VideoInfo:
    """Write both outputs and describe the video, or raise InvalidVideoError or ClipTooLongError."""
    source_info = probe_video(source)
    if source_info.duration_seconds > MAX_INPUT_DURATION_SECONDS:
        raise ClipTooLongError(
            f"duration must be at most {MAX_INPUT_DURATION_SECONDS} s, "
            f"got {source_info.duration_seconds:.1f} s"
        )

    _write_video(source, source_info, video_path)

    # ffmpeg exits with 0 when the data ends before the index says that it should.
    info = probe_video(video_path)
    expected_seconds = min(source_info.duration_seconds, MAX_DURATION_SECONDS)
    if info.duration_seconds < expected_seconds - TRUNCATION_TOLERANCE_SECONDS:
        raise InvalidVideoError(
            f"clip is truncated at {info.duration_seconds:.1f} of {expected_seconds:.1f} s"
        )

    _write_thumbnail(video_path, thumbnail_path)
    return replace(info, duration_seconds=min(info.duration_seconds, MAX_DURATION_SECONDS))


def _write_video(source: Path, info: VideoInfo, video_path: Path) -> None:
    arguments = [
        # Metadata and the other streams can hold the GPS position.
        *("-map", "0:v:0", "-map", "0:a:0?", "-map_metadata", "-1", "-map_chapters", "-1"),
        *_get_video_arguments(info),
        *("-c:a", "copy" if info.audio_codec == "aac" else "aac"),
        *("-t", str(MAX_DURATION_SECONDS), "-movflags", "+faststart"),
        *("-f", "mp4", f"file:{video_path}"),
    ]
    run_ffmpeg(source, arguments, timeout_seconds=CONVERSION_TIMEOUT_SECONDS)


def _get_video_arguments(info: VideoInfo) -> list[str]:
    is_playable = info.video_codec == "h264" and info.pixel_format in BROWSER_PIXEL_FORMATS
    if is_playable and not info.is_hdr:
        return ["-c:v", "copy"]

    filters = [_get_scale_filter(MAX_TRANSCODED_SIZE)]
    if info.is_hdr:
        filters.append(TONE_MAPPING_FILTER)
    return [
        *("-vf", ",".join(filters), "-pix_fmt", "yuv420p", "-fpsmax", "30"),
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "23"),
    ]


def _write_thumbnail(video_path: Path, thumbnail_path: Path) -> None:
    # The most typical of the first 15 frames, since the very first is often still dark.
    filters = f"{_get_scale_filter(MAX_THUMBNAIL_SIZE)},thumbnail=15"
    arguments = [
        *("-vf", filters, "-frames:v", "1", "-q:v", "4"),
        *("-f", "mjpeg", f"file:{thumbnail_path}"),
    ]
    run_ffmpeg(video_path, arguments, timeout_seconds=THUMBNAIL_TIMEOUT_SECONDS)
    if thumbnail_path.stat().st_size == 0:
        raise InvalidVideoError("clip has no decodable frame")


def _get_scale_filter(max_size: int) -> str:
    """Fit the frame within `max_size` pixels on each side, without enlarging it."""
    return (
        f"scale='min(iw,{max_size})':'min(ih,{max_size})'"
        ":force_original_aspect_ratio=decrease:force_divisible_by=2"
    )
