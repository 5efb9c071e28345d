"""Transcodes one recording to an MPEG-TS segment with an exact duration and timestamps."""

from pathlib import Path

from twodown.live.timeline import FRAME_RATE, Segment
from twodown.media.ffmpeg import VideoInfo, run_ffmpeg

FrameSize = tuple[int, int]

# 720p takes about a third more CPU, and up to twice the bit rate from each viewer.
PORTRAIT_SIZE: FrameSize = (540, 960)
LANDSCAPE_SIZE: FrameSize = (960, 540)
SAMPLE_RATE = 48_000
AAC_FRAME_SAMPLES = 1024
TIMEOUT_SECONDS = 20

# Without B-frames, decode timestamps do not overlap at segment boundaries.
ENCODER_ARGUMENTS = (
    *("-c:v", "libx264", "-preset", "superfast", "-profile:v", "main", "-bf", "0"),
    *("-crf", "25", "-maxrate", "2000k", "-bufsize", "2000k", "-threads", "2"),
    *("-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k"),
)


def choose_frame_size(video: VideoInfo) -> FrameSize:
    return LANDSCAPE_SIZE if video.width > video.height else PORTRAIT_SIZE


def transcode_segment(
    source: Path, video: VideoInfo, segment: Segment, frame_size: FrameSize, output: Path
) -> None:
    """Write `source` to `output` as `segment`, or raise InvalidVideoError."""
    filter_graph = ";".join(
        [_build_video_filter(segment, frame_size), _build_audio_filter(segment, video)]
    )
    run_ffmpeg(
        source,
        [
            *("-filter_complex", filter_graph, "-filter_complex_threads", "1"),
            *("-map", "[video]", "-map", "[audio]"),
            *ENCODER_ARGUMENTS,
            *("-fps_mode", "passthrough", "-map_metadata", "-1", "-f", "mpegts", str(output)),
        ],
        timeout_seconds=TIMEOUT_SECONDS,
    )


def _build_video_filter(segment: Segment, frame_size: FrameSize) -> str:
    width, height = frame_size
    filters = [
        "setpts=PTS-STARTPTS",
        f"fps={FRAME_RATE}",
        f"scale={width}:{height}:flags=bilinear"
        ":force_original_aspect_ratio=decrease:force_divisible_by=2",
        "format=yuv420p",
        f"pad={width}:{height}:-1:-1",
        "setsar=1",
        "tpad=stop=-1:stop_mode=clone",
        f"trim=end_frame={segment.frame_count}",
        f"setpts=N+{segment.start_frame}",
    ]
    return f"[0:v:0]{','.join(filters)}[video]"


def _build_audio_filter(segment: Segment, video: VideoInfo) -> str:
    # The encoder emits one priming frame before its input, so the input starts one frame late.
    start_sample = _round_to_aac_frame(segment.start_frame) + AAC_FRAME_SAMPLES
    end_sample = _round_to_aac_frame(segment.end_frame)
    filters = [
        "[0:a:0]anull" if video.audio_codec else "anullsrc",
        f"aformat=sample_rates={SAMPLE_RATE}:channel_layouts=mono",
        "apad",
        f"atrim=end_sample={end_sample - start_sample}",
        f"asettb=1/{SAMPLE_RATE}",
        f"asetpts=N+{start_sample}",
    ]
    return f"{','.join(filters)}[audio]"


def _round_to_aac_frame(video_frame: int) -> int:
    """Return the sample index of the AAC frame boundary nearest to `video_frame`."""
    return round(video_frame * SAMPLE_RATE / FRAME_RATE / AAC_FRAME_SAMPLES) * AAC_FRAME_SAMPLES
