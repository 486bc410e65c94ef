"""The owner's words for the states of uploads and transcripts."""

from lentur.inbox.limits import MAX_DURATION_MINUTES
from lentur.inbox.models import TranscriptFailure, UploadFailure

UPLOAD_FAILURE_TEXTS = {
    UploadFailure.NOT_MEDIA: "It is not a video or a sound recording, or it is damaged.",
    UploadFailure.TOO_LONG: f"It is longer than {MAX_DURATION_MINUTES} minutes. Trim it first.",
    UploadFailure.CONVERSION_ERROR: "The server could not convert it. Try again.",
    UploadFailure.TIMEOUT: "Converting it took too long. Try again.",
}

TRANSCRIPT_FAILURE_TEXTS = {
    TranscriptFailure.UNSUPPORTED_LANGUAGE: "The built-in transcription understands only English.",
    TranscriptFailure.NO_SPEECH: "No words were recognized.",
    TranscriptFailure.ENGINE_ERROR: "The transcription service failed.",
    TranscriptFailure.TIMEOUT: "The transcription took too long.",
}
