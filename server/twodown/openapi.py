from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from twodown.events import SOCKET_SCHEMAS


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_openapi(router: APIRouter) -> dict[str, Any]:
    """Describe the routes of `router` and the frames of the sockets."""
    document = get_openapi(title="Two Down", version="1", routes=router.routes)
    _, event_schemas = models_json_schema(
        [(schema, "serialization") for schema in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = event_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
