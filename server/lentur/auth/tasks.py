from lentur.jobs import Job

JOBS: list[Job] = []
