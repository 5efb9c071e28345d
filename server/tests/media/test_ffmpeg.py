import pytest

from tests.media.clips import create_clip
from twodown.media.ffmpeg import InvalidVideoError, probe_video, run_ffmpeg


def test_probe_describes_the_streams(tmp_path):
    info = probe_video(create_clip(tmp_path / "clip.mp4", duration_seconds=2))

    assert (info.width, info.height) == (320, 180)
    assert (info.video_codec, info.audio_codec) == ("h264", "aac")
    assert info.duration_seconds == pytest.approx(2, abs=0.1)


def test_probe_reports_the_size_after_rotation(tmp_path):
    info = probe_video(create_clip(tmp_path / "clip.mov", video_codec="hevc", rotation=90))

    assert (info.width, info.height) == (180, 320)


def test_probe_reports_missing_audio(tmp_path):
    assert probe_video(create_clip(tmp_path / "clip.mp4", audio_codec=None)).audio_codec is None


def test_probe_detects_hdr(tmp_path):
    assert probe_video(create_clip(tmp_path / "clip.mov", video_codec="hevc", is_hdr=True)).is_hdr


def test_probe_rejects_a_codec_outside_the_whitelist(tmp_path):
    with pytest.raises(InvalidVideoError):
        probe_video(create_clip(tmp_path / "clip.mp4", video_codec="mpeg2"))


def test_probe_rejects_frames_over_the_pixel_limit(tmp_path):
    clip = create_clip(tmp_path / "clip.mp4", width=4096, height=2400, duration_seconds=0.04)

    with pytest.raises(InvalidVideoError):
        probe_video(clip)


@pytest.fixture
def playlist(tmp_path):
    """A playlist named like a video, which refers to a valid clip beside it."""
    create_clip(tmp_path / "other.mp4")
    path = tmp_path / "upload.mp4"
    path.write_text("ffconcat version 1.0\nfile other.mp4\n")
    return path


def test_probe_does_not_follow_a_playlist(playlist):
    with pytest.raises(InvalidVideoError):
        probe_video(playlist)


def test_ffmpeg_does_not_follow_a_playlist(playlist, tmp_path):
    with pytest.raises(InvalidVideoError):
        run_ffmpeg(playlist, [str(tmp_path / "output.mp4")], timeout_seconds=10)


def test_ffmpeg_is_stopped_at_the_timeout(tmp_path):
    clip = create_clip(tmp_path / "clip.mp4")
    endless_output = ["-vf", "loop=loop=-1:size=1", "-f", "null", "-"]

    with pytest.raises(InvalidVideoError, match="exceeded"):
        run_ffmpeg(clip, endless_output, timeout_seconds=0.2)


def test_a_full_disk_is_not_blamed_on_the_input(tmp_path):
    clip = create_clip(tmp_path / "clip.mp4")

    with pytest.raises(OSError, match="No space left"):
        run_ffmpeg(clip, ["-f", "mpegts", "/dev/full"], timeout_seconds=10)
