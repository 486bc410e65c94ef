import av
import pytest

from dev.sample_media import SILENCE, SPEECH_PATH, write_audio, write_video
from lentur.inbox import encoders
from lentur.inbox.conversion import convert_media
from lentur.inbox.errors import RejectedMediaError
from lentur.inbox.models import MessageKind, UploadFailure

# The left half is white, and the right half black.
HALF_WHITE = "color=white:s=160x180,pad=320:180:0:0:black"


def get_failure(source_path):
    with pytest.raises(RejectedMediaError) as rejection:
        convert_media(source_path, source_path.parent)
    return rejection.value.failure


def list_codecs(path):
    with av.open(path) as container:
        return [stream.codec_context.name for stream in container.streams]


def read_first_frame(path):
    with av.open(path) as container:
        return next(container.decode(video=0))


@pytest.mark.parametrize(
    ("file_name", "codec"),
    [
        ("whatsapp.opus", "libopus"),
        ("chrome.webm", "libopus"),
        ("voice-memo.m4a", "aac"),
        ("imessage.caf", "pcm_s16le"),
        ("android.aac", "aac"),
        ("song.mp3", "mp3"),
        ("studio.wav", "pcm_s16le"),
    ],
)
def test_voice_note_becomes_aac_with_its_duration(tmp_path, file_name, codec):
    media = convert_media(write_audio(tmp_path / file_name, codec, duration_sec=3), tmp_path)

    assert (media.kind, media.duration_sec) == (MessageKind.VOICE, 3)
    assert list_codecs(tmp_path / "voice.m4a") == ["aac"]


@pytest.mark.parametrize(
    ("file_name", "codec", "pixel_format"),
    [
        ("iphone.mov", "libx265", "yuv420p10le"),
        ("android.mp4", "libx264", "yuv444p"),
        ("chrome.webm", "libvpx", "yuv420p"),
    ],
)
def test_video_becomes_8_bit_h264_with_aac(tmp_path, file_name, codec, pixel_format):
    source_path = write_video(tmp_path / file_name, codec, pixel_format=pixel_format)

    media = convert_media(source_path, tmp_path)

    assert (media.kind, media.duration_sec) == (MessageKind.VIDEO, 2)
    assert list_codecs(tmp_path / "video.mp4") == ["h264", "aac"]
    assert read_first_frame(tmp_path / "video.mp4").format.name == "yuv420p"


def test_video_without_sound_is_converted(tmp_path):
    convert_media(write_video(tmp_path / "mute.mp4", has_audio=False), tmp_path)

    assert list_codecs(tmp_path / "video.mp4") == ["h264"]


def test_video_gets_a_jpeg_poster_of_its_size(tmp_path):
    convert_media(write_video(tmp_path / "clip.mp4", duration_sec=0.5), tmp_path)

    poster = read_first_frame(tmp_path / "poster.jpg")
    assert (poster.width, poster.height) == (320, 180)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((1920, 1080), (1280, 720)), ((321, 181), (320, 180))]
)
def test_video_fits_1280_pixels_with_even_sides(tmp_path, size, expected_size):
    path = write_video(tmp_path / "clip.mp4", duration_sec=0.2, size=size, pixel_format="yuv444p")

    media = convert_media(path, tmp_path)

    assert (media.width, media.height) == expected_size


@pytest.mark.parametrize(
    ("rotation", "expected_size", "is_top_left_white"),
    [(-90, (180, 320), True), (90, (180, 320), False), (180, (320, 180), False)],
)
def test_rotation_is_applied_to_the_pixels(tmp_path, rotation, expected_size, is_top_left_white):
    source_path = write_video(tmp_path / "clip.mov", rotation=rotation, picture=HALF_WHITE)

    convert_media(source_path, tmp_path)

    frame = read_first_frame(tmp_path / "video.mp4")
    assert (frame.width, frame.height, frame.rotation) == (*expected_size, 0)
    assert (bytes(frame.planes[0])[0] > 128) == is_top_left_white


def test_gps_position_is_not_copied(tmp_path):
    position = "-08.6478+115.1385/"
    source_path = write_video(tmp_path / "clip.mov", metadata={"location": position})
    assert position.encode() in source_path.read_bytes()

    convert_media(source_path, tmp_path)

    with av.open(tmp_path / "video.mp4") as video:
        assert "location" not in video.metadata


def test_index_precedes_the_media_data(tmp_path):
    convert_media(SPEECH_PATH, tmp_path)

    content = (tmp_path / "voice.m4a").read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("content", [b"", b"Not a recording\n" * 100, b"%PDF-1.7\n" + bytes(2000)])
def test_file_that_is_not_media_is_rejected(tmp_path, content):
    (tmp_path / "note.m4a").write_bytes(content)

    assert get_failure(tmp_path / "note.m4a") is UploadFailure.NOT_MEDIA


def test_photo_is_rejected(tmp_path):
    av.VideoFrame(64, 64).save(tmp_path / "photo.jpg")

    assert get_failure(tmp_path / "photo.jpg") is UploadFailure.NOT_MEDIA


def test_truncated_video_is_rejected(tmp_path):
    path = write_video(tmp_path / "clip.mp4")
    path.write_bytes(path.read_bytes()[:2000])

    assert get_failure(path) is UploadFailure.NOT_MEDIA


def test_playlist_cannot_read_another_file(tmp_path):
    write_audio(tmp_path / "other.wav", "pcm_s16le")
    (tmp_path / "note.m4a").write_text("ffconcat version 1.0\nfile other.wav\n")

    assert get_failure(tmp_path / "note.m4a") is UploadFailure.NOT_MEDIA


def test_file_over_five_minutes_is_rejected(tmp_path):
    path = write_audio(tmp_path / "long.wav", "pcm_s16le", duration_sec=302, signal=SILENCE)

    assert get_failure(path) is UploadFailure.TOO_LONG


def test_long_recording_without_a_declared_duration_is_rejected(tmp_path, monkeypatch):
    monkeypatch.setattr(encoders, "MAX_DURATION_SECONDS", 1)
    options = {"live": "1"}
    path = write_audio(tmp_path / "a.webm", "libopus", duration_sec=4, container_options=options)
    with av.open(path) as recording:
        assert recording.duration is None

    assert get_failure(path) is UploadFailure.TOO_LONG
