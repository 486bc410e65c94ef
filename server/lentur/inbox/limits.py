"""The limits of messages, uploads and media jobs."""

from datetime import timedelta

MAX_TEXT_LENGTH = 2000
MAX_TRANSCRIPT_LENGTH = 10_000
MAX_UPLOAD_MEGABYTES = 200
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
MAX_DURATION_MINUTES = 5
MAX_DURATION_SECONDS = MAX_DURATION_MINUTES * 60

# A job fails when it has run for longer than the first, or waited for longer than the second.
MEDIA_JOB_TIME_LIMIT = timedelta(minutes=10)
MEDIA_JOB_QUEUE_LIMIT = timedelta(hours=1)
