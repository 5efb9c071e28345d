"""Score writes. This is the busiest path, so one statement stores a write."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import set_committed_value

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.duels import hooks as duel_hooks
from twodown.rounds.access import Access, can_score
from twodown.rounds.changes import publish_state
from twodown.rounds.errors import RoundFinishedError, ScoringNotAllowedError, UnknownPlayerError
from twodown.rounds.models import LateScore, ScoreEdit
from twodown.rounds.queries import build_score_query, list_scores
from twodown.rounds.schemas import Score, ScoreEvent, ScoreInput, ScoresResult, ScoresWrite

MAX_HISTORY_LENGTH = 50

# Keeps each edit that is not a repeat, lets the later one stand in its cell, raises the revision
# if a cell changed, and returns the changed cells.
STORE_SCORES = text("""
    WITH new_edits AS (
        INSERT INTO score_edits
            (round_id, entered_by, operation_id, player_id, hole, gross, is_picked_up, updated_at)
        SELECT :round_id, :member_id, *
        FROM unnest(
            CAST(:operation_ids AS uuid[]), CAST(:player_ids AS uuid[]), CAST(:holes AS int[]),
            CAST(:grosses AS int[]), CAST(:pick_ups AS boolean[]),
            CAST(:update_times AS timestamptz[])
        )
        ON CONFLICT DO NOTHING
        RETURNING *
    ), changed_cells AS (
        INSERT INTO scores
            (round_id, operation_id, entered_by, player_id, hole, gross, is_picked_up, updated_at)
        SELECT round_id, operation_id, entered_by, player_id, hole, gross, is_picked_up, updated_at
        FROM new_edits
        ON CONFLICT (round_id, player_id, hole) DO UPDATE SET
            operation_id = excluded.operation_id, entered_by = excluded.entered_by,
            gross = excluded.gross, is_picked_up = excluded.is_picked_up,
            updated_at = excluded.updated_at
        WHERE (excluded.updated_at, excluded.operation_id)
            > (scores.updated_at, scores.operation_id)
        RETURNING player_id, hole, gross, is_picked_up, updated_at, operation_id
    ), raised_round AS (
        UPDATE rounds SET revision = revision + 1, card_updated_at = :current_time
        WHERE id = :round_id AND EXISTS (SELECT FROM changed_cells)
    )
    SELECT * FROM changed_cells
""")


async def write_scores(context: Context, access: Access, body: ScoresWrite) -> ScoresResult:
    """Apply `body` to a locked round. The later updatedAt wins a cell, then the higher id."""
    golf_round = access.round
    current_time = get_current_time()
    for score in body.scores:
        score.updated_at = min(score.updated_at, current_time)

    scores: list[Score] = []
    try:
        if golf_round.status == "active" and can_score(golf_round, access.member):
            scores = await store_scores(context, access, body, current_time)
        elif new_scores := await find_new_scores(context, golf_round.id, body.scores):
            await refuse_scores(context, access, new_scores)
    except IntegrityError:
        raise UnknownPlayerError from None

    if len(scores) < len(body.scores):
        scores = await list_written_cells(context, golf_round.id, body.scores)
    await context.commit()
    return ScoresResult(
        revision=golf_round.revision, scores=scores, card_updated_at=golf_round.card_updated_at
    )


async def store_scores(
    context: Context, access: Access, body: ScoresWrite, current_time: datetime
) -> list[Score]:
    golf_round = access.round
    rows = await context.session.execute(
        STORE_SCORES,
        {
            "round_id": golf_round.id,
            "member_id": access.member.id,
            "current_time": current_time,
            "operation_ids": [score.operation_id for score in body.scores],
            "player_ids": [score.player_id for score in body.scores],
            "holes": [score.hole for score in body.scores],
            "grosses": [score.gross for score in body.scores],
            "pick_ups": [score.is_picked_up for score in body.scores],
            "update_times": [score.updated_at for score in body.scores],
        },
    )
    scores = [Score(**row._asdict(), entered_by_name=access.member.display_name) for row in rows]
    if scores:
        set_committed_value(golf_round, "revision", golf_round.revision + 1)
        set_committed_value(golf_round, "card_updated_at", current_time)
        context.publish(
            golf_round.code,
            ScoreEvent(revision=golf_round.revision, scores=scores, card_updated_at=current_time),
        )
        if golf_round.duel_id:
            await duel_hooks.handle_scores(context, golf_round, scores)
    return scores


async def find_new_scores(
    context: Context, round_id: UUID, inputs: list[ScoreInput]
) -> list[ScoreInput]:
    """Leave out repeats: an edit that was accepted stays so, even if it would be refused now."""
    accepted_ids = set(
        await context.session.scalars(
            select(ScoreEdit.operation_id).where(
                ScoreEdit.round_id == round_id,
                ScoreEdit.operation_id.in_([score.operation_id for score in inputs]),
            )
        )
    )
    return [score for score in inputs if score.operation_id not in accepted_ids]


async def refuse_scores(context: Context, access: Access, inputs: list[ScoreInput]) -> None:
    """Raise the refusal. Scores that arrive after the finish are first kept for the host."""
    if not can_score(access.round, access.member):
        raise ScoringNotAllowedError
    shared_values = {"round_id": access.round.id, "entered_by": access.member.id}
    stored_holes = await context.session.scalars(
        insert(LateScore)
        .values([score.model_dump(by_alias=False) | shared_values for score in inputs])
        .on_conflict_do_nothing()
        .returning(LateScore.hole)
    )
    if stored_holes.all():
        publish_state(context, access.round, "late_score")
    await context.commit()
    raise RoundFinishedError


async def list_written_cells(
    context: Context, round_id: UUID, inputs: list[ScoreInput]
) -> list[Score]:
    cells = {(score.player_id, score.hole) for score in inputs}
    scores = await list_scores(context.session, round_id)
    return [score for score in scores if (score.player_id, score.hole) in cells]


async def list_score_edits(
    context: Context, round_id: UUID, player_id: UUID, hole: int
) -> list[Score]:
    query = (
        build_score_query(ScoreEdit)
        .where(ScoreEdit.player_id == player_id, ScoreEdit.hole == hole)
        .order_by(ScoreEdit.updated_at.desc(), ScoreEdit.operation_id.desc())
        .limit(MAX_HISTORY_LENGTH)
    )
    return await list_scores(context.session, round_id, query)
