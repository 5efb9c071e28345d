"""Write server/openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.json_schema import models_json_schema

from twodown.app import include_domain_routers
from twodown.events import SOCKET_SCHEMAS

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi() -> dict[str, Any]:
    """Describe the routes and the frames of the sockets."""
    router = APIRouter()
    include_domain_routers(router)
    document = get_openapi(title="Two Down", version="1", routes=router.routes)
    _, event_schemas = models_json_schema(
        [(schema, "serialization") for schema in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi(), indent=2) + "\n")
