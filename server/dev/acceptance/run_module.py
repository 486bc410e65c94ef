"""Runs a module on the acceptance clock: `python -m dev.acceptance.run_module dev.worker`."""

import runpy
import sys

from dev.acceptance.clock import shift_clock

if __name__ == "__main__":
    shift_clock()
    runpy.run_module(sys.argv.pop(1), run_name="__main__")
