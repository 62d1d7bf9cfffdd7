from mudarraj.core.context import Job

JOBS: list[Job] = []
