from datetime import timedelta

from lentur.inbox.limits import MEDIA_JOB_TIME_LIMIT
from lentur.inbox.media_jobs import convert_upload, transcribe_message
from lentur.inbox.sweeps import delete_orphaned_media, sweep_media_jobs
from lentur.inbox.transcripts import TRANSCRIPTION_JOB_NAME
from lentur.inbox.uploads import CONVERSION_JOB_NAME
from lentur.jobs import Job

JOBS = [
    Job(CONVERSION_JOB_NAME, convert_upload, time_limit=MEDIA_JOB_TIME_LIMIT),
    Job(TRANSCRIPTION_JOB_NAME, transcribe_message, time_limit=MEDIA_JOB_TIME_LIMIT),
    Job("sweep_media_jobs", sweep_media_jobs, interval=timedelta(seconds=30)),
    Job("delete_orphaned_media", delete_orphaned_media, interval=timedelta(hours=1)),
]
