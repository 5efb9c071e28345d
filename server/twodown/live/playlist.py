"""The HLS media playlist (RFC 8216)."""

from collections.abc import Sequence
from datetime import UTC

from twodown.live.timeline import TARGET_DURATION_SECONDS, Segment

MIN_SEGMENT_COUNT = 6
# RFC 8216 section 6.2.2: a live playlist lasts at least three target durations.
MIN_DURATION_SECONDS = 3 * TARGET_DURATION_SECONDS
# Players start within the second-newest segment; their default is three target durations back.
START_OFFSET_SECONDS = 6


def select_window(segments: Sequence[Segment]) -> list[Segment]:
    """Return the newest segments that a playlist must list."""
    window = list(segments)
    while (
        len(window) > MIN_SEGMENT_COUNT
        and sum(segment.duration_seconds for segment in window[1:]) >= MIN_DURATION_SECONDS
    ):
        del window[0]
    return window


def render_playlist(window: Sequence[Segment], *, is_ended: bool) -> str:
    """Render the playlist of `window`, which holds at least one segment."""
    discontinuity_sequence = window[0].discontinuity_sequence
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        "#EXT-X-INDEPENDENT-SEGMENTS",
        f"#EXT-X-TARGETDURATION:{TARGET_DURATION_SECONDS}",
        f"#EXT-X-START:TIME-OFFSET=-{START_OFFSET_SECONDS},PRECISE=YES",
        f"#EXT-X-MEDIA-SEQUENCE:{window[0].media_sequence}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{discontinuity_sequence}",
    ]
    for segment in window:
        if segment.discontinuity_sequence != discontinuity_sequence:
            discontinuity_sequence = segment.discontinuity_sequence
            lines.append("#EXT-X-DISCONTINUITY")
        date_time = segment.program_date_time.astimezone(UTC).isoformat(timespec="milliseconds")
        lines += [
            f"#EXT-X-PROGRAM-DATE-TIME:{date_time}",
            f"#EXTINF:{segment.duration_seconds:.3f},",
            segment.file_name,
        ]
    if is_ended:
        lines.append("#EXT-X-ENDLIST")
    return "\n".join(lines) + "\n"
