import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.factories import build_score, put_scores


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE rounds SET stroke_indexes[1] = 2",
        "UPDATE rounds SET pars[1] = 7",
        "UPDATE rounds SET allowance_pct = 90",
        "UPDATE players SET handicap_index = 54.1",
        "UPDATE scores SET gross = 16",
        "UPDATE scores SET is_picked_up = true",
        "UPDATE members SET role = 'host'",
        "UPDATE members SET player_id = NULL",
    ],
)
async def test_database_refuses_an_invalid_row(resources, player, golf_round, statement):
    await put_scores(player, golf_round, build_score(golf_round))

    async with resources.open_context() as context:
        with pytest.raises(IntegrityError):
            await context.session.execute(text(statement))
