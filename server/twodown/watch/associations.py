"""The files with which iOS and Android verify that share links may open the app."""

from fastapi import APIRouter

from twodown.context import CurrentContext
from twodown.watch.pages import APP_ID

LINK_PATHS = ["/r/*", "/d/*"]

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(context: CurrentContext) -> dict[str, object]:
    team_id = context.settings.apple_team_id
    details = {
        "appIDs": [f"{team_id}.{APP_ID}"],
        "components": [{"/": path} for path in LINK_PATHS],
    }
    return {"applinks": {"details": [details] if team_id else []}}


@router.get("/assetlinks.json")
async def get_android_association(context: CurrentContext) -> list[dict[str, object]]:
    fingerprints = context.settings.android_certificate_fingerprints
    statement: dict[str, object] = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return [statement] if fingerprints else []
