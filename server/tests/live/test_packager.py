from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import pairwise

import pytest

from tests.live.segments import (
    START,
    list_segment_names,
    measure_difference,
    probe_stream,
    read_frames,
    read_samples,
)
from tests.media.clips import create_clip
from twodown.live.packager import MAX_BACKLOG, package_uploads
from twodown.live.storage import StreamDirectory
from twodown.live.transport_stream import PACKET_SIZE

CLIP_SECONDS = 0.6
# Each recording is followed by a 0.3 s recorder gap.
INTERVAL_SECONDS = 0.9


@pytest.fixture
def directory(tmp_path):
    return StreamDirectory(tmp_path, "room")


@pytest.fixture
def upload(directory, tmp_path):
    def save_upload(sequence, *, offset_seconds=None, **clip_options):
        clip = create_clip(tmp_path / "clip.mov", duration_seconds=CLIP_SECONDS, **clip_options)
        offset = timedelta(seconds=offset_seconds or sequence * INTERVAL_SECONDS)
        directory.path.mkdir(parents=True, exist_ok=True)
        path = directory.generate_upload_path()
        path.write_bytes(clip.read_bytes())
        directory.add_upload(path, sequence, START + offset)
        return clip

    return save_upload


@pytest.fixture
def publish(directory, upload):
    def publish_segment(sequence, **options):
        upload(sequence, **options)
        return directory.path / f"{package_uploads(directory) - 1}.ts"

    return publish_segment


def get_frame_size(path):
    stream = probe_stream(path, "v")
    return stream["width"], stream["height"]


def read_segment_names(directory):
    return list_segment_names(directory.playlist_path.read_text())


def test_landscape_recording_makes_a_landscape_stream(publish):
    assert get_frame_size(publish(0)) == (960, 540)


def test_portrait_recording_makes_a_portrait_stream(publish):
    assert get_frame_size(publish(0, rotation=90)) == (540, 960)


def test_rotated_recording_plays_upright(directory, upload):
    clip = upload(0, rotation=90)

    package_uploads(directory)

    assert measure_difference(read_frames(directory.path / "0.ts")[0], read_frames(clip)[0]) < 5


def test_hevc_recording_becomes_h264_and_aac(publish):
    segment = publish(0, video_codec="hevc")

    assert [probe_stream(segment, kind)["codec_name"] for kind in "va"] == ["h264", "aac"]


def test_frame_size_is_unchanged_by_a_lower_resolution(publish):
    publish(0, width=720, height=1280)

    assert get_frame_size(publish(1, width=360, height=640)) == (540, 960)


def test_frame_size_is_unchanged_when_the_phone_is_turned(publish):
    publish(0, rotation=90)

    assert get_frame_size(publish(1, rotation=0)) == (540, 960)


def test_segment_starts_on_a_key_frame(publish):
    publish(0)

    assert probe_stream(publish(1), "v")["packets"][0]["flags"].startswith("K")


def test_muted_recording_gets_silence_for_its_whole_duration(publish):
    samples = read_samples(publish(0, audio_codec=None))

    assert len(samples) / 48_000 == pytest.approx(CLIP_SECONDS, abs=0.03)
    assert set(samples) == {0}


def test_recorded_audio_is_kept(publish):
    assert max(read_samples(publish(0))) > 1000


def test_recorder_gap_is_padded_with_the_last_frame(publish):
    publish(0)

    frames = read_frames(publish(1))

    assert len(frames) == 27
    assert measure_difference(frames[-1], frames[17]) < 0.5
    assert measure_difference(frames[-1], frames[0]) > 2


@pytest.mark.parametrize(("stream_type", "expected_step"), [("v", 3000), ("a", 1920)])
def test_timestamps_continue_across_segments(publish, stream_type, expected_step):
    segments = [publish(0), publish(1, audio_codec=None), publish(2)]

    timestamps = [
        packet["dts"] for path in segments for packet in probe_stream(path, stream_type)["packets"]
    ]

    assert {later - earlier for earlier, later in pairwise(timestamps)} == {expected_step}


def test_continuity_counters_continue_across_segments(publish):
    packets = publish(0).read_bytes() + publish(1).read_bytes()

    counters_by_packet_id = defaultdict(list)
    for offset in range(0, len(packets), PACKET_SIZE):
        packet_id = int.from_bytes(packets[offset + 1 : offset + 3]) & 0x1FFF
        counters_by_packet_id[packet_id].append(packets[offset + 3] & 0x0F)

    for counters in counters_by_packet_id.values():
        assert counters == [index % 16 for index in range(len(counters))]


def test_dropped_segment_becomes_a_discontinuity(directory, publish):
    publish(0)

    publish(2, offset_seconds=8.6)

    assert "0.ts\n#EXT-X-DISCONTINUITY\n" in directory.playlist_path.read_text()


@pytest.mark.parametrize("sequence", [0, 1], ids=["late", "repeated"])
def test_segment_that_is_not_newer_is_discarded(directory, publish, sequence):
    publish(1)

    publish(sequence)

    assert read_segment_names(directory) == ["0.ts"]
    assert directory.list_uploads() == []


def test_packaged_upload_leaves_no_file(directory, publish):
    publish(0)

    assert list(directory.path.glob("*.upload*")) == []


def test_segment_repeated_before_packaging_is_published_once(directory, upload):
    upload(0)
    upload(0, offset_seconds=0.1)

    assert package_uploads(directory) == 1


def test_pending_uploads_are_published_in_sequence_order(directory, upload):
    upload(10, rotation=0)
    upload(9, rotation=90)

    assert package_uploads(directory) == 2
    assert get_frame_size(directory.path / "0.ts") == (540, 960)


def test_backlog_is_cut_to_the_newest_uploads(directory, upload):
    for sequence in range(MAX_BACKLOG + 1):
        upload(sequence)

    assert package_uploads(directory) == MAX_BACKLOG
    assert "09:41:00.900" in directory.playlist_path.read_text()


def test_unreadable_upload_does_not_stop_the_stream(directory, upload):
    upload(0)
    (directory.path / directory.list_uploads()[0].file_name).write_bytes(b"not a video")
    upload(1)

    assert package_uploads(directory) == 1


def test_concurrent_workers_publish_each_upload_once(directory, upload):
    upload(0)
    upload(1)

    with ThreadPoolExecutor() as executor:
        segment_counts = list(executor.map(package_uploads, [directory] * 3))

    assert segment_counts == [2, 2, 2]


def test_ending_publishes_the_last_upload_before_the_end_tag(directory, upload):
    upload(0)

    package_uploads(directory, is_ended=True)

    assert directory.playlist_path.read_text().endswith("0.ts\n#EXT-X-ENDLIST\n")


def test_ended_playlist_takes_no_more_segments(directory, upload, publish):
    upload(0)
    package_uploads(directory, is_ended=True)

    publish(1)

    assert read_segment_names(directory) == ["0.ts"]


def test_segments_are_deleted_one_playlist_duration_after_they_leave_it(
    directory, publish, monkeypatch
):
    monkeypatch.setattr("twodown.live.playlist.MIN_SEGMENT_COUNT", 1)
    monkeypatch.setattr("twodown.live.playlist.MIN_DURATION_SECONDS", 0)

    for sequence in range(4):
        publish(sequence)

    assert sorted(path.name for path in directory.path.glob("*.ts")) == ["1.ts", "2.ts", "3.ts"]
