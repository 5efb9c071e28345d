"""What the other domains call. Rows go by cascade, and files are deleted after the commit."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from twodown.chat.schemas import ReportedContent
from twodown.context import Context
from twodown.moments.models import Moment
from twodown.moments.storage import MomentDirectory
from twodown.rounds.models import Member, Round


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    await delete_files_after_commit(context, Moment.round_id == golf_round.id)


async def handle_member_deletion(context: Context, member: Member) -> None:
    await delete_files_after_commit(context, Moment.author_id == member.id)


async def delete_files_after_commit(context: Context, condition: ColumnElement[bool]) -> None:
    for media_key in await context.session.scalars(select(Moment.media_key).where(condition)):
        directory = MomentDirectory(context.settings.media_directory, media_key)
        context.run_after_commit(directory.delete)


async def find_reported_content(
    context: Context, golf_round: Round, moment_id: UUID
) -> ReportedContent | None:
    moment = await context.session.scalar(
        select(Moment).filter_by(id=moment_id, round_id=golf_round.id, status="ready")
    )
    if moment is None:
        return None
    return ReportedContent(
        author_name=moment.author_name, text=moment.caption or "", media_path=moment.video_url
    )
