"""Serves the script, styles and fonts that `npm run build:watch` writes to static/."""

from pathlib import Path

from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

STATIC_DIRECTORY = Path(__file__).parent / "static"


class RevalidatedFiles(StaticFiles):
    """File names stay the same across releases, so a browser must check its copy's ETag."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response


static_app = GZipMiddleware(
    RevalidatedFiles(directory=STATIC_DIRECTORY, check_dir=False), compresslevel=6
)
