from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.context import Context
from twodown.duels import hooks as duel_hooks
from twodown.live import hooks as live_hooks
from twodown.rounds import schemas
from twodown.rounds.access import can_score, is_muted
from twodown.rounds.models import LateScore, Member, Player, Round, Settlement, TermChange
from twodown.rounds.queries import build_score_query, list_manual_presses, list_scores

MAX_TERM_CHANGE_COUNT = 20

SELECT_PLAYERS_WITH_CLAIMS = (
    select(Player.__table__, Member.id.is_not(None).label("is_claimed"))
    .outerjoin(Member, (Member.round_id == Player.round_id) & (Member.player_id == Player.id))
    .where(Player.round_id == bindparam("round_id"))
    .order_by(Player.position)
)
SELECT_TERM_CHANGES = (
    select(TermChange)
    .where(TermChange.round_id == bindparam("round_id"))
    .order_by(TermChange.revision.desc(), TermChange.position.desc())
    .limit(MAX_TERM_CHANGE_COUNT)
)
SELECT_LATE_SCORES = build_score_query(LateScore).order_by(LateScore.updated_at)


async def build_snapshot(
    context: Context, golf_round: Round, member: Member | None
) -> schemas.RoundSnapshot:
    """Read the round's children after the round itself, so none is older than its revision."""
    session = context.session
    role = member.role if member else None
    is_duel_shown = golf_round.duel_id is not None and role in {"host", "player"}
    return schemas.RoundSnapshot(
        **{name: getattr(golf_round, name) for name in schemas.RoundDetails.model_fields},
        code=golf_round.code,
        status=golf_round.status,
        revision=golf_round.revision,
        finished_at=golf_round.finished_at,
        card_updated_at=golf_round.card_updated_at,
        players=await list_players_with_claims(session, golf_round.id),
        scores=await list_scores(session, golf_round.id),
        manual_presses=await list_manual_presses(session, golf_round.id),
        term_changes=await list_term_changes(session, golf_round.id),
        settlement=await find_settlement(session, golf_round),
        viewer_count=await context.hub.get_viewer_count(golf_round.code),
        live=await live_hooks.find_summary(context, golf_round),
        duel=await duel_hooks.find_summary(context, golf_round) if is_duel_shown else None,
        membership=await build_membership(session, golf_round, member) if member else None,
        late_scores=(
            await list_scores(session, golf_round.id, SELECT_LATE_SCORES) if role == "host" else []
        ),
    )


async def list_players_with_claims(session: AsyncSession, round_id: UUID) -> list[schemas.Player]:
    rows = await session.execute(SELECT_PLAYERS_WITH_CLAIMS, {"round_id": round_id})
    return [schemas.Player.model_validate(row._asdict()) for row in rows]


async def list_term_changes(session: AsyncSession, round_id: UUID) -> list[schemas.TermChange]:
    changes = await session.scalars(SELECT_TERM_CHANGES, {"round_id": round_id})
    return [schemas.TermChange.model_validate(change) for change in reversed(changes.all())]


async def find_settlement(session: AsyncSession, golf_round: Round) -> schemas.Settlement | None:
    settlement = await session.get(Settlement, golf_round.id) if golf_round.finished_at else None
    return schemas.Settlement.model_validate(settlement) if settlement else None


async def build_membership(
    session: AsyncSession, golf_round: Round, member: Member
) -> schemas.Membership:
    return schemas.Membership(
        id=member.id,
        display_name=member.display_name,
        role=member.role,
        player_id=member.player_id,
        joined_at=member.joined_at,
        is_muted=await is_muted(session, member),
        can_score=can_score(golf_round, member),
    )
