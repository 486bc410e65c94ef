"""Media files for tests and screenshots, generated with PyAV."""

from collections.abc import Mapping
from fractions import Fraction
from pathlib import Path
from typing import Literal

import av
from av.container import OutputContainer

# Ogg/Opus, like a WhatsApp voice note. Synthesized with `flite -voice rms -t "$SPOKEN_TEXT"`.
SPEECH_PATH = Path(__file__).parent / "speech.opus"
SPOKEN_TEXT = "Please arrive ten minutes early and bring a bottle of water."

SAMPLE_RATE = 48_000
TONE = "sine=frequency=440"
SILENCE = "anullsrc"
GRADIENT = "gradients=c0=0xE2703F:c1=0x2B2B2B:c2=0xB5451F:n=3:seed=7"


def encode_audio(output: OutputContainer, stream: av.AudioStream, graph: str) -> None:
    with av.open(graph, format="lavfi") as source:
        for frame in source.decode(audio=0):
            output.mux(stream.encode(frame))
    output.mux(stream.encode(None))


def write_audio(
    path: Path,
    codec: Literal["aac", "libopus", "mp3", "pcm_s16le"] = "aac",
    *,
    duration_sec: float = 2,
    signal: str = TONE,
    container_options: Mapping[str, str] | None = None,
) -> Path:
    """The extension of `path` selects the container."""
    with av.open(path, "w", container_options=container_options) as output:
        stream = output.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        encode_audio(output, stream, f"{signal},atrim=duration={duration_sec}")
    return path


def write_video(
    path: Path,
    codec: Literal["libx264", "libx265", "libvpx"] = "libx264",
    *,
    duration_sec: float = 2,
    size: tuple[int, int] = (320, 180),
    pixel_format: str = "yuv420p",
    rotation: int = 0,
    has_audio: bool = True,
    metadata: Mapping[str, str] | None = None,
    picture: str = GRADIENT,
) -> Path:
    """`rotation` is the counterclockwise display rotation, as a phone stores it."""
    frame_rate = 10
    with av.open(path, "w") as output:
        output.metadata.update(metadata or {})
        stream = output.add_stream(codec, rate=frame_rate)
        context = stream.codec_context
        context.width, context.height = size
        context.pix_fmt = pixel_format
        if rotation:
            stream.set_display_rotation(rotation)
        if has_audio:
            audio_codec: Literal["libopus", "aac"] = "libopus" if codec == "libvpx" else "aac"
            audio_stream = output.add_stream(audio_codec, rate=SAMPLE_RATE)
            encode_audio(output, audio_stream, f"{TONE},atrim=duration={duration_sec}")
        graph = f"{picture},fps={frame_rate},scale={size[0]}:{size[1]},trim=duration={duration_sec}"
        with av.open(graph, format="lavfi") as source:
            for index, frame in enumerate(source.decode(video=0)):
                frame.pts, frame.time_base = index, Fraction(1, frame_rate)
                output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return path
