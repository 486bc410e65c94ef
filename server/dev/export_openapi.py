"""Writes server/openapi.json."""

import json
from pathlib import Path

from dev.settings import DevSettings
from lentur.adapters import Adapters
from lentur.main import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_app(DevSettings(), Adapters()).openapi()
    OPENAPI_PATH.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")
