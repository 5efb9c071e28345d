"""Records a write to a round that the caller has locked. Each revision has exactly one event."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from twodown.context import Context
from twodown.rounds.errors import RoundFinishedError
from twodown.rounds.models import AppliedOperation, Round
from twodown.rounds.schemas import StateEvent, StateReason


def raise_revision(golf_round: Round) -> int:
    golf_round.revision += 1
    return golf_round.revision


def publish_state(
    context: Context, golf_round: Round, reason: StateReason, joined_name: str | None = None
) -> None:
    """Raise the revision and, after the commit, tell the round's clients to refetch it."""
    event = StateEvent(revision=raise_revision(golf_round), reason=reason, joined_name=joined_name)
    context.publish(golf_round.code, event)


async def record_operation(context: Context, golf_round: Round, operation_id: UUID) -> bool:
    """Return True the first time that `operation_id` is seen, and False for a repeat."""
    recorded_id = await context.session.scalar(
        insert(AppliedOperation)
        .values(round_id=golf_round.id, id=operation_id)
        .on_conflict_do_nothing()
        .returning(AppliedOperation.id)
    )
    return recorded_id is not None


def require_active(golf_round: Round) -> None:
    if golf_round.status == "finished":
        raise RoundFinishedError
