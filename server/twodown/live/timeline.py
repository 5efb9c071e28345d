"""Maps recorded segments, with the gaps between them, onto one continuous HLS timeline."""

from datetime import datetime, timedelta

from pydantic import BaseModel

FRAME_RATE = 30
TARGET_DURATION_SECONDS = 5
MIN_SEGMENT_SECONDS = 0.5
# A recorder restart is shorter than this; a dropped segment or an outage is longer.
MAX_PADDED_GAP_SECONDS = 2.0


class Segment(BaseModel, frozen=True):
    """A segment of the published stream."""

    media_sequence: int
    discontinuity_sequence: int
    program_date_time: datetime
    start_frame: int
    frame_count: int

    @property
    def duration_seconds(self) -> float:
        return self.frame_count / FRAME_RATE

    @property
    def end_frame(self) -> int:
        return self.start_frame + self.frame_count

    @property
    def end_date_time(self) -> datetime:
        return self.program_date_time + timedelta(seconds=self.duration_seconds)

    @property
    def file_name(self) -> str:
        return f"{self.media_sequence}.ts"


def plan_segment(
    previous: Segment | None, recorded_at: datetime, recorded_seconds: float
) -> Segment:
    """Return the segment that a recording becomes when it follows `previous`.

    A short gap before the recording is added to the segment's duration, so that the stream
    advances as fast as real time and the viewers' buffers stay full. A long gap becomes a
    discontinuity.
    """
    if previous is None:
        return Segment(
            media_sequence=0,
            discontinuity_sequence=0,
            program_date_time=recorded_at,
            start_frame=0,
            frame_count=_count_frames(recorded_seconds),
        )
    gap_seconds = (recorded_at - previous.end_date_time).total_seconds()
    is_continuous = abs(gap_seconds) <= MAX_PADDED_GAP_SECONDS
    return Segment(
        media_sequence=previous.media_sequence + 1,
        discontinuity_sequence=previous.discontinuity_sequence + (0 if is_continuous else 1),
        program_date_time=previous.end_date_time if is_continuous else recorded_at,
        start_frame=previous.end_frame,
        frame_count=_count_frames(recorded_seconds + (gap_seconds if is_continuous else 0)),
    )


def _count_frames(seconds: float) -> int:
    return round(min(max(seconds, MIN_SEGMENT_SECONDS), TARGET_DURATION_SECONDS) * FRAME_RATE)
