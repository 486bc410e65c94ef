"""The AAC and H.264 tracks of a converted file. Only the worker imports this.

`write_frame(None)` flushes a track.
"""

from fractions import Fraction

import av
from av.container import OutputContainer
from av.filter import Graph
from av.video.reformatter import ColorPrimaries, ColorRange, Colorspace, ColorTrc

from lentur.inbox.errors import RejectedMediaError
from lentur.inbox.limits import MAX_DURATION_SECONDS
from lentur.inbox.models import UploadFailure

SAMPLE_RATE = 44_100
BIT_RATE_PER_CHANNEL = 64_000
FRAME_RATE = 30
MAX_VIDEO_SIDE = 1280
H264_OPTIONS = {"preset": "veryfast", "crf": "24", "profile": "high", "g": "60"}
# Encoder padding makes a file of exactly the maximum duration slightly longer.
DURATION_TOLERANCE_SECONDS = 1

# By `VideoFrame.rotation`, which is counterclockwise.
ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


def require_allowed_duration(duration: float) -> None:
    if duration > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise RejectedMediaError(UploadFailure.TOO_LONG)


class AudioEncoder:
    def __init__(self, output: OutputContainer, layout: str) -> None:
        self.output = output
        self.stream = output.add_stream("aac", rate=SAMPLE_RATE, layout=layout)
        context = self.stream.codec_context
        context.bit_rate = BIT_RATE_PER_CHANNEL * context.channels
        self.resampler = av.AudioResampler("fltp", layout, SAMPLE_RATE)
        self.sample_count = 0

    @property
    def duration(self) -> float:
        return self.sample_count / SAMPLE_RATE

    def write_frame(self, frame: av.AudioFrame | None) -> None:
        for chunk in self.resampler.resample(frame):
            # The timestamps of a browser's recording can overlap, which MP4 does not allow.
            chunk.pts, chunk.time_base = self.sample_count, Fraction(1, SAMPLE_RATE)
            self.sample_count += chunk.samples
            require_allowed_duration(self.duration)
            self.output.mux(self.stream.encode(chunk))
        if frame is None:
            self.output.mux(self.stream.encode(None))


class VideoEncoder:
    """Writes upright 8-bit 4:2:0 frames at a constant rate."""

    def __init__(self, output: OutputContainer, first_frame: av.VideoFrame) -> None:
        width, height = calculate_scaled_size(first_frame.width, first_frame.height)
        rotation = first_frame.rotation % 360
        self.size = (height, width) if rotation in (90, 270) else (width, height)
        self.graph = build_filter_graph(
            first_frame,
            ("setpts", "PTS-STARTPTS"),
            ("fps", str(FRAME_RATE)),
            ("scale", f"{width}:{height}:out_color_matrix=bt709:out_range=tv"),
            ("format", "yuv420p"),
            *ROTATION_FILTERS.get(rotation, []),
        )
        self.output = output
        self.stream = output.add_stream("libx264", rate=FRAME_RATE, options=H264_OPTIONS)
        context = self.stream.codec_context
        context.width, context.height = self.size
        context.pix_fmt = "yuv420p"
        context.colorspace, context.color_range = Colorspace.ITU709, ColorRange.MPEG
        context.color_primaries, context.color_trc = ColorPrimaries.BT709, ColorTrc.BT709
        self.frame_count = 0

    @property
    def duration(self) -> float:
        return self.frame_count / FRAME_RATE

    def write_frame(self, frame: av.VideoFrame | None) -> None:
        self.graph.vpush(frame)
        while filtered_frame := self.pull_frame():
            self.frame_count += 1
            require_allowed_duration(self.duration)
            # Otherwise the encoder would repeat the source's choice of keyframes.
            filtered_frame.pict_type = av.video.frame.PictureType.NONE
            self.output.mux(self.stream.encode(filtered_frame))
        if frame is None:
            self.output.mux(self.stream.encode(None))

    def pull_frame(self) -> av.VideoFrame | None:
        try:
            return self.graph.vpull()
        except (BlockingIOError, EOFError):
            return None


def calculate_scaled_size(width: int, height: int) -> tuple[int, int]:
    """Fit within `MAX_VIDEO_SIDE`, with the even sides that 4:2:0 needs."""
    factor = min(1, MAX_VIDEO_SIDE / max(width, height))
    return max(2, round(width * factor / 2) * 2), max(2, round(height * factor / 2) * 2)


def build_filter_graph(template: av.VideoFrame, *filters: tuple[str, str | None]) -> Graph:
    graph = Graph()
    source = graph.add_buffer(template=template, time_base=template.time_base)
    nodes = [graph.add(name, arguments) for name, arguments in filters]
    graph.link_nodes(source, *nodes, graph.add("buffersink")).configure()
    return graph
