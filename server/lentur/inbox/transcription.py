"""The speech-to-text engines."""

import wave
from pathlib import Path

import httpx2

from lentur.adapters import Transcriber
from lentur.schemas import Language
from lentur.settings import Settings

WHISPER_TIMEOUT = httpx2.Timeout(8 * 60, connect=10)


class TranscriptionError(Exception):
    pass


class PocketsphinxTranscriber:
    """Uses the English model in pocketsphinx's own wheel."""

    def supports_language(self, language: Language) -> bool:
        return language is Language.ENGLISH

    def transcribe_audio(self, wav_path: Path, language: Language) -> str:
        # The API process builds this adapter too, and must not load the native library.
        from pocketsphinx import Decoder

        with wave.open(str(wav_path)) as wav_file:
            samples = wav_file.readframes(wav_file.getnframes())
        decoder = Decoder(loglevel="FATAL")
        decoder.start_utt()
        decoder.process_raw(samples, full_utt=True)
        decoder.end_utt()
        hypothesis = decoder.hyp()
        return str(hypothesis.hypstr).capitalize() if hypothesis else ""


class WhisperTranscriber:
    """Calls whisper.cpp's `whisper-server`. `url` includes its inference path."""

    def __init__(self, url: str, timeout: httpx2.Timeout = WHISPER_TIMEOUT) -> None:
        self.url = url
        self.timeout = timeout

    def supports_language(self, language: Language) -> bool:
        return True

    def transcribe_audio(self, wav_path: Path, language: Language) -> str:
        try:
            response = httpx2.post(
                self.url,
                data={"model": "whisper-1", "language": language, "response_format": "json"},
                files={"file": ("audio.wav", wav_path.read_bytes(), "audio/wav")},
                timeout=self.timeout,
            )
        except httpx2.TimeoutException as error:
            raise TimeoutError("The server at TRANSCRIPTION_URL did not answer in time") from error
        # whisper-server can report a failure as {"error": ...} with status 200.
        match response.raise_for_status().json():
            case {"text": str(text)}:
                return text
            case body:
                raise TranscriptionError(f"The server at TRANSCRIPTION_URL answered {body!r:.200}")


def create_transcriber(settings: Settings) -> Transcriber:
    if settings.transcription_url is not None:
        return WhisperTranscriber(str(settings.transcription_url))
    return PocketsphinxTranscriber()
