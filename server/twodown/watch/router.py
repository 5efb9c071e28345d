from http import HTTPStatus

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from twodown.codes.service import parse_code
from twodown.context import CurrentContext
from twodown.errors import RateLimitedError
from twodown.rounds.access import get_round_by_code
from twodown.rounds.errors import RoundNotFoundError
from twodown.rounds.snapshot import build_snapshot
from twodown.settings import Settings
from twodown.watch import associations
from twodown.watch.pages import render_page
from twodown.watch.static_files import static_app

router = APIRouter(include_in_schema=False)
router.include_router(associations.router)
router.mount("/static", static_app)


def render_not_found(settings: Settings, typed_code: str) -> HTMLResponse:
    return render_page(
        settings, "watch/templates/not_found.html", HTTPStatus.NOT_FOUND, typed_code=typed_code
    )


@router.get("/")
async def show_home(context: CurrentContext, code: str = "") -> Response:
    """The code form submits here. A pasted link works too: it ends with its code."""
    if not code.strip():
        return render_page(context.settings, "watch/templates/home.html")
    if parsed_code := parse_code(code.strip().rstrip("/").rpartition("/")[2]):
        return RedirectResponse(f"/r/{parsed_code}", HTTPStatus.SEE_OTHER)
    return render_not_found(context.settings, code)


@router.get("/r/{code}")
async def show_round(context: CurrentContext, request: Request, code: str) -> HTMLResponse:
    try:
        golf_round = await get_round_by_code(context, request, code)
    except RoundNotFoundError:
        return render_not_found(context.settings, code)
    except RateLimitedError as error:
        page = render_page(context.settings, "watch/templates/rate_limited.html", error.status_code)
        page.headers.update(error.headers or {})
        return page
    snapshot = await build_snapshot(context, golf_round, None)
    return render_page(
        context.settings,
        "watch/templates/round.html",
        snapshot=snapshot.model_dump(mode="json", by_alias=True),
    )


@router.get("/d/{code}")
async def show_duel_invitation(context: CurrentContext, code: str) -> HTMLResponse:
    """Looks nothing up, so it reveals nothing: a duel is joined in the app."""
    if parsed_code := parse_code(code):
        return render_page(context.settings, "watch/templates/duel.html", code=parsed_code)
    return render_not_found(context.settings, code)
