from twodown.context import Context
from twodown.live.schemas import LiveSummary
from twodown.rounds.models import Round


async def find_summary(context: Context, golf_round: Round) -> LiveSummary | None:
    return None


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    """Runs in the transaction, before the round's row is deleted."""
