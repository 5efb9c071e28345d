import pytest

from tests.duels.factories import create_group, finish_rounds, post_duel, post_join, put_settlement
from tests.factories import build_score, put_scores, read_json


@pytest.fixture
async def group_a(create_phone):
    return await create_group(create_phone)


@pytest.fixture
async def group_b(create_phone):
    return await create_group(create_phone)


@pytest.fixture
async def open_duel(group_a):
    return read_json(await post_duel(group_a))


@pytest.fixture
async def linked_duel(open_duel, group_b):
    return read_json(await post_join(group_b, open_duel))


@pytest.fixture
async def settled_duel(linked_duel, group_a, group_b):
    """Group B has one score, a 7, and pays."""
    await put_scores(group_b.phone, group_b.round, build_score(group_b.round, gross=7))
    await finish_rounds(group_a, group_b)
    return read_json(await put_settlement(group_a.phone, linked_duel))
