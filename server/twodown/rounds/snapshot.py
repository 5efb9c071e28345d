from sqlalchemy import JSON, Label, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from twodown.context import Context
from twodown.duels import hooks as duel_hooks
from twodown.live import hooks as live_hooks
from twodown.rounds import schemas
from twodown.rounds.access import can_score, is_muted
from twodown.rounds.models import LateScore, Member, Player, Round, Settlement, TermChange
from twodown.rounds.queries import SELECT_MANUAL_PRESSES, SELECT_SCORES, build_score_query

MAX_TERM_CHANGE_COUNT = 20
ROUND_FIELDS = [
    *schemas.RoundDetails.model_fields,
    *("code", "status", "revision", "finished_at", "card_updated_at"),
]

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
SELECT_LATE_SCORES = (
    build_score_query(LateScore).order_by(LateScore.updated_at.desc()).limit(schemas.MAX_CELL_COUNT)
)
SELECT_SETTLEMENT = select(
    *(getattr(Settlement, name) for name in schemas.Settlement.model_fields)
).where(Settlement.round_id == bindparam("round_id"))


def aggregate_rows(name: str, query: Select[*tuple[object, ...]]) -> Label[object]:
    """Turn the rows of `query` into one column that holds a JSON array of objects."""
    rows = select(func.to_json(query.subquery().table_valued())).scalar_subquery()
    return func.array_to_json(func.array(rows), type_=JSON).label(name)


# One round trip: after a finish or a reconnect, all of a round's viewers ask at once.
SELECT_CHILDREN = select(
    aggregate_rows("players", SELECT_PLAYERS_WITH_CLAIMS),
    aggregate_rows("scores", SELECT_SCORES),
    aggregate_rows("manual_presses", SELECT_MANUAL_PRESSES),
    aggregate_rows("term_changes", SELECT_TERM_CHANGES),
    aggregate_rows("settlements", SELECT_SETTLEMENT),
    aggregate_rows("late_scores", SELECT_LATE_SCORES),
)


async def build_snapshot(
    context: Context, golf_round: Round, member: Member | None
) -> schemas.RoundSnapshot:
    """Read the round's children after the round itself, so none is older than its revision."""
    session = context.session
    children = (await session.execute(SELECT_CHILDREN, {"round_id": golf_round.id})).one()
    role = member.role if member else None
    is_duel_shown = golf_round.duel_id is not None and role in {"host", "player"}
    return schemas.RoundSnapshot(
        **{name: getattr(golf_round, name) for name in ROUND_FIELDS},
        players=children.players,
        scores=children.scores,
        manual_presses=children.manual_presses,
        term_changes=children.term_changes[::-1],
        settlement=next(iter(children.settlements), None) if golf_round.finished_at else None,
        late_scores=children.late_scores[::-1] if role == "host" else [],
        viewer_count=await context.hub.get_viewer_count(golf_round.code),
        live=await live_hooks.find_summary(context, golf_round),
        duel=await duel_hooks.find_summary(context, golf_round) if is_duel_shown else None,
        membership=await build_membership(session, golf_round, member) if member else None,
    )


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
