"""Writes openapi.json, from which the app's client is generated."""

import json
from pathlib import Path

from shiftbell.main import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
