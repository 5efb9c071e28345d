from uuid import UUID

from sqlalchemy import select

from twodown.chat import schemas
from twodown.chat.models import ChatMessage
from twodown.clock import get_current_time
from twodown.context import Context
from twodown.errors import ApiError, IdConflictError
from twodown.paging import fetch_page
from twodown.rounds.access import Access, require_unmuted
from twodown.rounds.changes import raise_revision
from twodown.rounds.errors import HostOnlyError
from twodown.rounds.models import Round


class MessageNotFoundError(ApiError):
    status_code = 404
    code = "message_not_found"
    message = "Message not found"


async def post_message(
    context: Context, access: Access, body: schemas.ChatMessageCreate
) -> schemas.ChatMessage:
    golf_round, member = access.round, access.member
    if message := await context.session.get(ChatMessage, (golf_round.id, body.id)):
        if message.author_id != member.id:
            raise IdConflictError(f"Message id {body.id} belongs to another member")
        return schemas.ChatMessage.model_validate(message)

    await require_unmuted(context.session, member)
    await context.rate_limiter.consume("chat", context.settings.chat_rate_limit, member.device_id)
    member.display_name = body.author_name or member.display_name
    message = ChatMessage(
        round_id=golf_round.id,
        id=body.id,
        sequence=raise_revision(golf_round),
        author_id=member.id,
        author_name=member.display_name,
        is_from_host=member.role == "host",
        text=body.text,
        is_removed=False,
        sent_at=get_current_time(),
    )
    context.session.add(message)
    return await commit_message(context, golf_round, message)


async def remove_message(context: Context, access: Access, message_id: UUID) -> None:
    """The host can remove any message, and a member their own."""
    message = await context.session.get(ChatMessage, (access.round.id, message_id))
    if message is None:
        raise MessageNotFoundError
    if access.member.role != "host" and message.author_id != access.member.id:
        raise HostOnlyError("Only the host or the author can remove a message")
    if not message.is_removed:
        message.is_removed = True
        message.text = ""
        raise_revision(access.round)
        await commit_message(context, access.round, message)


async def commit_message(
    context: Context, golf_round: Round, message: ChatMessage
) -> schemas.ChatMessage:
    response = schemas.ChatMessage.model_validate(message)
    event = schemas.ChatEvent(revision=golf_round.revision, message=response)
    context.publish(golf_round.code, event)
    await context.commit()
    return response


async def list_messages(
    context: Context, round_id: UUID, before: int | None, limit: int
) -> schemas.ChatPage:
    query = select(ChatMessage).filter_by(round_id=round_id, is_removed=False)
    messages, next_before = await fetch_page(
        context.session, query, ChatMessage.sequence, before, limit
    )
    return schemas.ChatPage(
        messages=[schemas.ChatMessage.model_validate(message) for message in messages],
        next_before=next_before,
    )
