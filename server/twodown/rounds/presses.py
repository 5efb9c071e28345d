"""Manual presses. Auto-presses are derived on each device and never stored while in play."""

from twodown.context import Context
from twodown.rounds.changes import raise_revision, record_operation, require_active
from twodown.rounds.errors import PressLimitError, PressStartedError
from twodown.rounds.models import ManualPress, Round
from twodown.rounds.queries import list_manual_presses, list_scores
from twodown.rounds.schemas import (
    MAX_MANUAL_PRESS_COUNT,
    BetEvent,
    ManualPressesResult,
    ManualPressWrite,
)


async def open_press(
    context: Context, golf_round: Round, body: ManualPressWrite
) -> ManualPressesResult:
    if not await record_operation(context, golf_round, body.operation_id):
        return await commit_presses(context, golf_round, is_changed=False)
    require_active(golf_round)
    is_new = await find_press(context, golf_round, body) is None
    if is_new:
        if len(await list_manual_presses(context.session, golf_round.id)) >= MAX_MANUAL_PRESS_COUNT:
            raise PressLimitError(f"A round takes at most {MAX_MANUAL_PRESS_COUNT} manual presses")
        context.session.add(
            ManualPress(
                round_id=golf_round.id,
                parent_key=body.parent_key,
                start_hole=body.start_hole,
                revision=golf_round.revision,
            )
        )
    return await commit_presses(context, golf_round, is_changed=is_new)


async def cancel_press(
    context: Context, golf_round: Round, body: ManualPressWrite
) -> ManualPressesResult:
    if not await record_operation(context, golf_round, body.operation_id):
        return await commit_presses(context, golf_round, is_changed=False)
    require_active(golf_round)
    press = await find_press(context, golf_round, body)
    if press:
        scores = await list_scores(context.session, golf_round.id)
        if any(score.hole == press.start_hole and not score.is_cleared for score in scores):
            raise PressStartedError
        await context.session.delete(press)
    return await commit_presses(context, golf_round, is_changed=press is not None)


async def find_press(
    context: Context, golf_round: Round, body: ManualPressWrite
) -> ManualPress | None:
    return await context.session.get(ManualPress, (golf_round.id, body.parent_key, body.start_hole))


async def commit_presses(
    context: Context, golf_round: Round, *, is_changed: bool
) -> ManualPressesResult:
    await context.session.flush()
    presses = await list_manual_presses(context.session, golf_round.id)
    if is_changed:
        event = BetEvent(revision=raise_revision(golf_round), manual_presses=presses)
        context.publish(golf_round.code, event)
    await context.commit()
    return ManualPressesResult(revision=golf_round.revision, manual_presses=presses)
