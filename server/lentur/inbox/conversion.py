"""Conversion of uploads to formats that play on iOS and Android. Only the worker imports this.

Every function blocks. The output is encoded from decoded frames, so it has none of the source's
metadata, such as GPS coordinates.
"""

import wave
from array import array
from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Disposition

from lentur.inbox.encoders import AudioEncoder, VideoEncoder, require_allowed_duration
from lentur.inbox.errors import RejectedMediaError
from lentur.inbox.models import MessageKind, UploadFailure
from lentur.inbox.storage import MediaFileName

# Without the lists, a playlist named like a media file could make FFmpeg read other files.
INPUT_OPTIONS = {
    "format_whitelist": "mov,matroska,ogg,mp3,wav,aac,caf,amr",
    "protocol_whitelist": "file",
}
# Puts the index first, so that playback starts before the download ends.
OUTPUT_OPTIONS = {"movflags": "+faststart"}
POSTER_TIME_SECONDS = 1
SPEECH_SAMPLE_RATE = 16_000
# About -44 dBFS, of 32,767.
SILENCE_PEAK_AMPLITUDE = 200


@dataclass(frozen=True)
class ConvertedMedia:
    kind: MessageKind
    duration_sec: int
    width: int | None = None
    height: int | None = None


def convert_media(source_path: Path, output_directory: Path) -> ConvertedMedia:
    """Write the video with its poster, or the voice file. Raise `RejectedMediaError` if neither."""
    try:
        with av.open(source_path, container_options=INPUT_OPTIONS) as source:
            # A browser's recording declares no duration; the encoders check theirs as they go.
            require_allowed_duration((source.duration or 0) / av.time_base)
            if video_stream := find_video_stream(source):
                return convert_video(source_path, source, video_stream, output_directory)
            return convert_voice(source, output_directory / MediaFileName.VOICE)
    except (ValueError, LookupError, EOFError, av.error.PatchWelcomeError) as error:
        # PyAV maps invalid data, unknown codecs and truncated files to these classes.
        raise RejectedMediaError(UploadFailure.NOT_MEDIA) from error


def find_video_stream(source: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not the cover art of an audio file."""
    streams = (s for s in source.streams.video if not s.disposition & Disposition.attached_pic)
    return next(streams, None)


def convert_voice(source: InputContainer, output_path: Path) -> ConvertedMedia:
    if not source.streams.audio:
        raise RejectedMediaError(UploadFailure.NOT_MEDIA)
    with av.open(output_path, "w", format="mp4", container_options=OUTPUT_OPTIONS) as output:
        encoder = AudioEncoder(output, layout="mono")
        for frame in source.decode(source.streams.audio[0]):
            encoder.write_frame(frame)
        encoder.write_frame(None)
    return ConvertedMedia(MessageKind.VOICE, round_duration(encoder.duration))


def convert_video(
    source_path: Path, source: InputContainer, stream: av.VideoStream, output_directory: Path
) -> ConvertedMedia:
    first_frame = read_first_frame(source_path, stream.index)
    # iPhones add a spatial audio track that FFmpeg cannot decode, after the ordinary one.
    audio_streams = source.streams.audio[:1]
    output_path = output_directory / MediaFileName.VIDEO
    stream.codec_context.thread_type = "AUTO"
    with av.open(output_path, "w", format="mp4", container_options=OUTPUT_OPTIONS) as output:
        video_encoder = VideoEncoder(output, first_frame)
        audio_encoder = AudioEncoder(output, layout="stereo") if audio_streams else None
        for frame in source.decode(stream, *audio_streams):
            if isinstance(frame, av.VideoFrame):
                video_encoder.write_frame(frame)
            elif audio_encoder and isinstance(frame, av.AudioFrame):
                audio_encoder.write_frame(frame)
        video_encoder.write_frame(None)
        if audio_encoder:
            audio_encoder.write_frame(None)
    duration = max(video_encoder.duration, audio_encoder.duration if audio_encoder else 0)
    write_poster(output_path, output_directory / MediaFileName.POSTER)
    return ConvertedMedia(MessageKind.VIDEO, round_duration(duration), *video_encoder.size)


def read_first_frame(source_path: Path, stream_index: int) -> av.VideoFrame:
    """The rotation is known only from a frame, and is needed before the output is set up."""
    with av.open(source_path, container_options=INPUT_OPTIONS) as source:
        for frame in source.decode(source.streams[stream_index]):
            if isinstance(frame, av.VideoFrame):
                return frame
    raise RejectedMediaError(UploadFailure.NOT_MEDIA)


def write_poster(video_path: Path, poster_path: Path) -> None:
    """Save a frame from shortly after the start, since the first one is often black."""
    poster = None
    with av.open(video_path) as video:
        for poster in video.decode(video=0):
            if (poster.time or 0) >= POSTER_TIME_SECONDS:
                break
    if poster is None:
        raise RejectedMediaError(UploadFailure.NOT_MEDIA)
    poster.save(poster_path)


def round_duration(duration: float) -> int:
    if duration == 0:
        raise RejectedMediaError(UploadFailure.NOT_MEDIA)
    return max(1, round(duration))


def write_speech_wav(voice_path: Path, wav_path: Path) -> bool:
    """Write a 16 kHz mono 16-bit copy of `voice_path`. Return False if it is silent."""
    resampler = av.AudioResampler("s16", "mono", SPEECH_SAMPLE_RATE)
    samples = array("h")
    with av.open(voice_path) as voice:
        for frame in voice.decode(audio=0):
            for chunk in resampler.resample(frame):
                samples.frombytes(bytes(chunk.planes[0])[: chunk.samples * samples.itemsize])
    with wave.open(str(wav_path), "wb") as wav_file:
        wav_file.setparams((1, samples.itemsize, SPEECH_SAMPLE_RATE, 0, "NONE", ""))
        wav_file.writeframes(samples)
    return max(samples, default=0) > SILENCE_PEAK_AMPLITUDE
