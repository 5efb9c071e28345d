from uuid import UUID

from twodown.chat.schemas import ReportedContent
from twodown.context import Context
from twodown.rounds.models import Member, Round


async def find_reported_content(
    context: Context, golf_round: Round, moment_id: UUID
) -> ReportedContent | None:
    return None


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    """Runs in the transaction, before the round's row is deleted."""


async def handle_member_deletion(context: Context, member: Member) -> None:
    """Runs in the transaction, before the member's device is deleted."""
