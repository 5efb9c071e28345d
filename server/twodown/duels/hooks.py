from twodown.context import Context
from twodown.duels.schemas import DuelSummary
from twodown.rounds.models import Round


async def find_summary(context: Context, golf_round: Round) -> DuelSummary | None:
    return None


async def handle_round_change(context: Context, golf_round: Round) -> None:
    """Runs in the transaction of a score write, update, finish or reopen."""


async def handle_round_deletion(context: Context, golf_round: Round) -> None:
    """Runs in the transaction, before the round's row is deleted."""
