"""The cases that the app's tests read too."""

import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[2] / "cases"


def load_cases(file_name):
    return json.loads((CASES_DIRECTORY / file_name).read_text("utf-8"))
