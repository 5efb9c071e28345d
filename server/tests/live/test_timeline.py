from datetime import timedelta

import pytest

from tests.live.segments import START, plan_segments
from twodown.live.timeline import TARGET_DURATION_SECONDS


def test_first_segment_is_dated_when_it_was_recorded():
    [segment] = plan_segments(0)

    assert segment.program_date_time == START


def test_recorder_gap_is_added_to_the_duration():
    _, segment = plan_segments(0, 4.3)

    assert segment.duration_seconds == pytest.approx(4.3)


def test_recorder_gap_is_not_a_discontinuity():
    first, second = plan_segments(0, 4.3)

    assert second.discontinuity_sequence == first.discontinuity_sequence


def test_gap_beyond_the_target_duration_is_spread_over_later_segments():
    segments = plan_segments(0, 5.5, 9.5)

    assert [segment.duration_seconds for segment in segments] == [4, 5, 4.5]


def test_timeline_does_not_drift_from_the_recordings_over_a_round():
    offsets = [index * 4.317 for index in range(4000)]

    last = plan_segments(*offsets)[-1]

    expected_end = START + timedelta(seconds=offsets[-1] + 4)
    assert abs(last.end_date_time - expected_end) < timedelta(milliseconds=34)


@pytest.mark.parametrize("offset_seconds", [8.6, -60], ids=["dropped segment", "clock set back"])
def test_long_gap_starts_a_discontinuity_at_the_recording_time(offset_seconds):
    _, segment = plan_segments(0, offset_seconds)

    assert segment.discontinuity_sequence == 1
    assert segment.program_date_time == START + timedelta(seconds=offset_seconds)


def test_long_recording_is_cut_to_the_target_duration():
    [segment] = plan_segments(0, recorded_seconds=600)

    assert segment.duration_seconds == TARGET_DURATION_SECONDS
