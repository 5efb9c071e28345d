from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from twodown.billing.service import MAX_DEVICE_COUNT
from twodown.context import CurrentContext
from twodown.settings import Settings
from twodown.watch.pages import render_page

router = APIRouter(include_in_schema=False)


def render_document(settings: Settings, template_name: str) -> HTMLResponse:
    return render_page(
        settings,
        f"legal/templates/{template_name}",
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        max_device_count=MAX_DEVICE_COUNT,
    )


@router.get("/terms")
async def get_terms_page(context: CurrentContext) -> HTMLResponse:
    return render_document(context.settings, "terms.html")


@router.get("/privacy")
async def get_privacy_page(context: CurrentContext) -> HTMLResponse:
    return render_document(context.settings, "privacy.html")
