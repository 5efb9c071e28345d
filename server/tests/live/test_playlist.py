from tests.live.segments import plan_segments
from twodown.live.playlist import render_playlist, select_window


def test_playlist_dates_each_segment_and_marks_the_discontinuity():
    playlist = render_playlist(plan_segments(0, 4.3, 30), is_ended=False)

    assert playlist.splitlines() == [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        "#EXT-X-INDEPENDENT-SEGMENTS",
        "#EXT-X-TARGETDURATION:5",
        "#EXT-X-START:TIME-OFFSET=-6,PRECISE=YES",
        "#EXT-X-MEDIA-SEQUENCE:0",
        "#EXT-X-DISCONTINUITY-SEQUENCE:0",
        "#EXT-X-PROGRAM-DATE-TIME:2027-01-10T09:41:00.000+00:00",
        "#EXTINF:4.000,",
        "0.ts",
        "#EXT-X-PROGRAM-DATE-TIME:2027-01-10T09:41:04.000+00:00",
        "#EXTINF:4.300,",
        "1.ts",
        "#EXT-X-DISCONTINUITY",
        "#EXT-X-PROGRAM-DATE-TIME:2027-01-10T09:41:30.000+00:00",
        "#EXTINF:4.000,",
        "2.ts",
    ]


def test_discontinuity_that_leaves_the_window_raises_the_discontinuity_sequence():
    window = plan_segments(0, 30, 34)[1:]

    lines = render_playlist(window, is_ended=False).splitlines()

    assert "#EXT-X-DISCONTINUITY-SEQUENCE:1" in lines
    assert "#EXT-X-DISCONTINUITY" not in lines


def test_ended_playlist_has_an_end_tag():
    assert render_playlist(plan_segments(0), is_ended=True).endswith("#EXT-X-ENDLIST\n")


def test_window_holds_the_newest_six_segments():
    window = select_window(plan_segments(*range(0, 40, 4)))

    assert [segment.media_sequence for segment in window] == [4, 5, 6, 7, 8, 9]


def test_window_of_short_segments_lasts_three_target_durations():
    window = select_window(plan_segments(*range(30), recorded_seconds=1))

    assert sum(segment.duration_seconds for segment in window) == 15
