from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from twodown.chat import reports, service
from twodown.chat.schemas import ChatMessage, ChatMessageCreate, ChatPage, ReportCreate
from twodown.context import CurrentContext, LimitedConcurrency
from twodown.devices.auth import CurrentDevice
from twodown.paging import PageCursor, PageSize
from twodown.rate_limits import get_client_address
from twodown.rounds.access import RoundByCode, RoundId, require_member

router = APIRouter(prefix="/rounds", tags=["chat"])


@router.get("/{code}/chat", dependencies=[LimitedConcurrency])
async def list_messages(
    context: CurrentContext,
    golf_round: RoundByCode,
    before: PageCursor = None,
    limit: PageSize = 50,
) -> ChatPage:
    return await service.list_messages(context, golf_round.id, before, limit)


@router.post("/{roundId}/chat", status_code=201)
async def post_message(
    context: CurrentContext, device: CurrentDevice, round_id: RoundId, body: ChatMessageCreate
) -> ChatMessage:
    access = await require_member(context, device, round_id)
    return await service.post_message(context, access, body)


@router.delete("/{roundId}/chat/{messageId}", status_code=204)
async def remove_message(
    context: CurrentContext,
    device: CurrentDevice,
    round_id: RoundId,
    message_id: Annotated[UUID, Path(alias="messageId")],
) -> None:
    access = await require_member(context, device, round_id)
    await service.remove_message(context, access, message_id)


@router.post("/{code}/reports", status_code=204)
async def create_report(
    context: CurrentContext, request: Request, golf_round: RoundByCode, body: ReportCreate
) -> None:
    """Report a message or a Moment to the operator. Needs no token."""
    await context.rate_limiter.consume(
        "report", context.settings.report_rate_limit, get_client_address(request)
    )
    await reports.create_report(context, golf_round, body)
