"""Write server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from twodown.app import create_router
from twodown.openapi import build_openapi

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi(create_router()), indent=2) + "\n")
