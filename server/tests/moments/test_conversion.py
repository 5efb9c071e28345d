import subprocess

import pytest

from tests.media.clips import create_clip
from twodown.media.ffmpeg import InvalidVideoError, probe_video
from twodown.moments.conversion import ClipTooLongError, convert_clip


@pytest.fixture
def video_path(tmp_path):
    return tmp_path / "video.mp4"


@pytest.fixture
def thumbnail_path(tmp_path):
    return tmp_path / "thumbnail.jpg"


@pytest.fixture
def convert(video_path, thumbnail_path):
    return lambda source: convert_clip(source, video_path, thumbnail_path)


def run_ffprobe(path, entries):
    command = ["ffprobe", "-loglevel", "error", "-show_entries", entries, "-of", "csv=p=0", path]
    return subprocess.run(command, check=True, capture_output=True, text=True).stdout.strip()


def hash_video_stream(path):
    command = ["ffmpeg", "-i", path, "-map", "0:v", "-c", "copy", "-f", "md5", "-"]
    return subprocess.run(command, check=True, capture_output=True).stdout


def test_h264_is_not_encoded_again(tmp_path, convert, video_path):
    source = create_clip(tmp_path / "clip.mp4")

    convert(source)

    assert hash_video_stream(video_path) == hash_video_stream(source)


def test_portrait_h264_keeps_its_rotation(tmp_path, convert):
    info = convert(create_clip(tmp_path / "clip.mp4", rotation=90))

    assert (info.width, info.height) == (180, 320)


def test_portrait_hevc_mov_becomes_portrait_h264(tmp_path, convert):
    info = convert(create_clip(tmp_path / "clip.mov", video_codec="hevc", rotation=90))

    assert (info.video_codec, info.width, info.height) == ("h264", 180, 320)


def test_mpeg4_from_the_android_trimmer_becomes_h264(tmp_path, convert):
    assert convert(create_clip(tmp_path / "clip.mp4", video_codec="mpeg4")).video_codec == "h264"


def test_hdr_becomes_8_bit_sdr(tmp_path, convert):
    info = convert(create_clip(tmp_path / "clip.mov", video_codec="hevc", is_hdr=True))

    assert (info.pixel_format, info.is_hdr) == ("yuv420p", False)


def test_transcoding_scales_1080p_to_720p(tmp_path, convert):
    source = create_clip(
        tmp_path / "clip.mov", video_codec="hevc", width=1920, height=1080, duration_seconds=0.1
    )

    info = convert(source)

    assert (info.width, info.height) == (1280, 720)


def test_clip_without_audio_is_accepted(tmp_path, convert):
    assert convert(create_clip(tmp_path / "clip.mp4", audio_codec=None)).audio_codec is None


def test_opus_becomes_aac(tmp_path, convert):
    assert convert(create_clip(tmp_path / "clip.mp4", audio_codec="opus")).audio_codec == "aac"


@pytest.mark.parametrize(("name", "video_codec"), [("clip.mp4", "h264"), ("clip.mov", "hevc")])
def test_gps_position_is_removed(tmp_path, convert, video_path, name, video_codec):
    source = create_clip(tmp_path / name, video_codec=video_codec, location="+36.5686-121.9500/")
    assert "+36.568" in run_ffprobe(source, "format_tags:stream_tags")

    convert(source)

    assert "+36.568" not in run_ffprobe(video_path, "format_tags:stream_tags")


def test_index_precedes_the_media_data(tmp_path, convert, video_path):
    convert(create_clip(tmp_path / "clip.mp4"))

    content = video_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_thumbnail_is_an_upright_jpeg(tmp_path, convert, thumbnail_path):
    convert(create_clip(tmp_path / "clip.mp4", rotation=90))

    assert run_ffprobe(thumbnail_path, "stream=codec_name,width,height") == "mjpeg,180,320"


def test_overshoot_is_cut_to_30_seconds(tmp_path, convert, video_path):
    info = convert(create_clip(tmp_path / "clip.mp4", duration_seconds=30.8))

    assert info.duration_seconds == 30
    assert probe_video(video_path).duration_seconds == pytest.approx(30, abs=0.1)


def test_40_second_clip_is_rejected(tmp_path, convert):
    with pytest.raises(ClipTooLongError):
        convert(create_clip(tmp_path / "clip.mp4", duration_seconds=40, audio_codec=None))


@pytest.mark.parametrize("video_codec", ["h264", "hevc"])
def test_truncated_clip_is_rejected(tmp_path, convert, video_codec):
    source = create_clip(tmp_path / "clip.mp4", duration_seconds=3, video_codec=video_codec)
    source.write_bytes(source.read_bytes()[: source.stat().st_size // 2])

    with pytest.raises(InvalidVideoError):
        convert(source)
