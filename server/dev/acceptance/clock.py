"""The clock of the acceptance server, so that no test depends on the time of day."""

import os
import time
from datetime import UTC, datetime

import time_machine

# Monday 08:05 in Canggu, 07:05 in Kemang.
START_TIME = datetime(2027, 1, 11, 0, 5, tzinfo=UTC)
OFFSET_VARIABLE = "ACCEPTANCE_CLOCK_OFFSET"


def shift_clock() -> None:
    """Start this process's clock at `START_TIME`, or in step with its parent process."""
    offset = os.environ.setdefault(OFFSET_VARIABLE, str(START_TIME.timestamp() - time.time()))
    time_machine.travel(time.time() + float(offset)).start()
    # time-machine starts ticking at the first read.
    time.time()
