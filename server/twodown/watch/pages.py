from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from twodown.settings import Settings

APP_ID = "com.twodown.app"

templates = Environment(
    loader=PackageLoader("twodown", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_content_security_policy(public_url: str) -> str:
    directives = {
        "default-src": "'none'",
        "script-src": "'self'",
        "style-src": "'self'",
        "font-src": "'self'",
        "img-src": "'self'",
        # Safari before 15.4 does not match WebSocket addresses against 'self'.
        "connect-src": f"'self' {public_url.replace('http', 'ws', 1)}",
        # hls.js feeds the video element through a blob address.
        "media-src": "'self' blob:",
        "form-action": "'self'",
        "base-uri": "'none'",
        "frame-ancestors": "'none'",
    }
    return "; ".join(f"{name} {sources}" for name, sources in directives.items())


def render_page(
    settings: Settings, template_path: str, status_code: int = 200, **values: object
) -> HTMLResponse:
    """`template_path` is relative to the twodown package."""
    html = templates.get_template(template_path).render(
        public_url=settings.public_url, app_store_id=settings.app_store_id, app_id=APP_ID, **values
    )
    headers = {
        "Content-Security-Policy": build_content_security_policy(settings.public_url),
        # A page's address holds the round's code.
        "Referrer-Policy": "no-referrer",
        "Cache-Control": "no-store",
    }
    return HTMLResponse(html, status_code, headers)
