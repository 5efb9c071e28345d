"""Factories for synthetic video files."""

import subprocess
from pathlib import Path

VIDEO_ENCODER_ARGUMENTS = {
    "h264": ["-c:v", "libx264", "-preset", "ultrafast"],
    "hevc": [
        *("-c:v", "libx265", "-preset", "ultrafast"),
        *("-x265-params", "log-level=none", "-tag:v", "hvc1"),
    ],
    "mpeg4": ["-c:v", "mpeg4"],
    "mpeg2": ["-c:v", "mpeg2video"],
}
AUDIO_ENCODERS = {"aac": "aac", "opus": "libopus"}
# Sensor noise, at the bit rate of a phone's recording.
NOISE_ARGUMENTS = ["-vf", "noise=alls=8:allf=t", "-b:v", "2500k"]
SDR_ARGUMENTS = ["-pix_fmt", "yuv420p"]
HDR_ARGUMENTS = [
    *("-pix_fmt", "yuv420p10le", "-color_trc", "arib-std-b67"),
    *("-color_primaries", "bt2020", "-colorspace", "bt2020nc"),
]


def create_clip(
    path: Path,
    *,
    duration_seconds: float = 1,
    width: int = 320,
    height: int = 180,
    video_codec: str = "h264",
    audio_codec: str | None = "aac",
    rotation: int = 0,
    is_hdr: bool = False,
    has_noise: bool = False,
    location: str | None = None,
) -> Path:
    """Write a test pattern with a tone. The suffix of `path` selects MP4 or QuickTime.

    A phone held upright records landscape frames with `rotation=90`.
    """
    encoded_path = path.with_stem(f"{path.stem}-encoded")
    audio_input = ["-f", "lavfi", "-i", "sine=frequency=440:sample_rate=48000"]
    _run_ffmpeg(
        *("-f", "lavfi", "-i", f"testsrc2=size={width}x{height}:rate=30"),
        *([*audio_input, "-c:a", AUDIO_ENCODERS[audio_codec]] if audio_codec else []),
        *VIDEO_ENCODER_ARGUMENTS[video_codec],
        *(NOISE_ARGUMENTS if has_noise else []),
        *(HDR_ARGUMENTS if is_hdr else SDR_ARGUMENTS),
        *("-t", str(duration_seconds), str(encoded_path)),
    )

    # ffmpeg writes a rotation only on a stream copy, and version 6 changed the option.
    has_display_rotation = "-display_rotation" in _run_ffmpeg("-h", "long")
    _run_ffmpeg(
        *(["-display_rotation", str(rotation)] if has_display_rotation else []),
        *("-i", str(encoded_path), "-c", "copy", "-movflags", "+faststart"),
        *([] if has_display_rotation else ["-metadata:s:v", f"rotate={rotation}"]),
        *(["-metadata", f"location={location}"] if location else []),
        str(path),
    )
    encoded_path.unlink()
    return path


def _run_ffmpeg(*arguments: str) -> str:
    command = ["ffmpeg", "-nostdin", "-y", "-loglevel", "error", *arguments]
    return subprocess.run(command, check=True, capture_output=True, text=True).stdout
