"""Turns a stream's pending uploads into HLS segments and a playlist."""

import structlog
from pydantic import BaseModel

from twodown.live.playlist import render_playlist, select_window
from twodown.live.storage import StreamDirectory, Upload
from twodown.live.timeline import Segment, plan_segment
from twodown.live.transcode import FrameSize, choose_frame_size, transcode_segment
from twodown.live.transport_stream import renumber_packets
from twodown.media.ffmpeg import InvalidVideoError
from twodown.media.files import replace_atomically

# A worker that has fallen behind skips older uploads, so the delay stays bounded.
MAX_BACKLOG = 3

logger = structlog.get_logger()


class PackagerState(BaseModel):
    last_upload_sequence: int = -1
    # Set by the first recording's orientation, and fixed from then on.
    frame_size: FrameSize | None = None
    continuity_counters: dict[int, int] = {}
    # The published segments that are still on disk, oldest first.
    segments: list[Segment] = []
    is_ended: bool = False

    @property
    def segment_count(self) -> int:
        return self.segments[-1].media_sequence + 1 if self.segments else 0


def package_uploads(directory: StreamDirectory, *, is_ended: bool = False) -> int:
    """Publish the pending uploads in order, and return the stream's total segment count.

    Repeated, late and unreadable uploads are discarded. `is_ended` closes the playlist.
    """
    with directory.lock():
        state = _load_state(directory)
        uploads = directory.list_uploads()
        new_uploads = {
            upload.sequence: upload
            for upload in uploads
            if upload.sequence > state.last_upload_sequence and not state.is_ended
        }
        for upload in list(new_uploads.values())[-MAX_BACKLOG:]:
            try:
                _append_segment(directory, state, upload)
            except InvalidVideoError as error:
                logger.warning("live_segment_invalid", sequence=upload.sequence, error=str(error))
            else:
                _publish_state(directory, state)
        for upload in uploads:
            directory.delete_upload(upload)
        if is_ended and state.segments:
            state.is_ended = True
            _publish_state(directory, state)
        return state.segment_count


def _load_state(directory: StreamDirectory) -> PackagerState:
    if not directory.state_path.exists():
        return PackagerState()
    return PackagerState.model_validate_json(directory.state_path.read_bytes())


def _append_segment(directory: StreamDirectory, state: PackagerState, upload: Upload) -> None:
    video = upload.video
    frame_size = state.frame_size or choose_frame_size(video)
    previous = state.segments[-1] if state.segments else None
    segment = plan_segment(previous, upload.recorded_at, video.duration_seconds)

    with replace_atomically(directory.path / segment.file_name) as output:
        transcode_segment(directory.path / upload.file_name, video, segment, frame_size, output)
        packets = bytearray(output.read_bytes())
        state.continuity_counters = renumber_packets(packets, state.continuity_counters)
        output.write_bytes(packets)

    state.last_upload_sequence = upload.sequence
    state.frame_size = frame_size
    state.segments.append(segment)


def _publish_state(directory: StreamDirectory, state: PackagerState) -> None:
    window = select_window(state.segments)
    # RFC 8216 section 6.2.2: a removed segment stays available for its own duration plus the
    # playlist's.
    retained_count = 2 * len(window) + 1
    expired_segments = state.segments[:-retained_count]
    state.segments = state.segments[-retained_count:]

    with replace_atomically(directory.state_path) as path:
        path.write_text(state.model_dump_json())
    with replace_atomically(directory.playlist_path) as path:
        path.write_text(render_playlist(window, is_ended=state.is_ended))
    for segment in expired_segments:
        (directory.path / segment.file_name).unlink(missing_ok=True)
