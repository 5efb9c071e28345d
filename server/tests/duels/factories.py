from dataclasses import dataclass

import httpx

from tests.factories import build_bet, create_id, create_round, finish_round, read_json


@dataclass
class Group:
    """A round and its host's phone."""

    phone: httpx.AsyncClient
    round: dict

    @property
    def player_ids(self):
        return [player["id"] for player in self.round["players"]]


async def create_group(create_phone, player_count=2, **overrides):
    phone = await create_phone()
    return Group(phone, await create_round(phone, player_count, **overrides))


def build_duel(group, **overrides):
    return {
        "id": create_id(),
        "roundId": group.round["id"],
        "playerIds": group.player_ids[:2],
        "format": "bestBall2",
        "stakeCents": 500,
        "autoPressMode": "standard",
        "pressTrigger": 2,
        "autoPressTotal": True,
        **overrides,
    }


async def post_duel(group, **overrides):
    return await group.phone.post("/duels", json=build_duel(group, **overrides))


async def post_join(group, duel, **overrides):
    body = {
        "roundId": group.round["id"],
        "playerIds": group.player_ids[:2],
        "revision": duel["revision"],
        **overrides,
    }
    return await group.phone.post(f"/duels/{duel['code']}/join", json=body)


async def get_duel(client, duel):
    return read_json(await client.get(f"/duels/{duel['code']}"))


async def finish_rounds(*groups):
    for group in groups:
        await finish_round(group.phone, group.round)


def build_settlement(snapshot, amount_cents=1000, **overrides):
    """Settle `snapshot` with each player of side B paying one of side A."""
    pairs = list(zip(snapshot["sideA"]["players"], snapshot["sideB"]["players"], strict=True))
    return {
        "earlyEnd": "void",
        "roundRevisionA": snapshot["sideA"]["roundRevision"],
        "roundRevisionB": snapshot["sideB"]["roundRevision"],
        "bets": [build_bet(), build_bet("back", 10, 18), build_bet("total", 1, 18)],
        "netCentsByPlayer": (
            {winner["id"]: amount_cents for winner, _ in pairs}
            | {loser["id"]: -amount_cents for _, loser in pairs}
        ),
        "lines": [
            {"fromPlayerId": loser["id"], "toPlayerId": winner["id"], "amountCents": amount_cents}
            for winner, loser in pairs
        ],
        **overrides,
    }


async def put_settlement(phone, duel, **overrides):
    """Settle the duel as the server now has it."""
    body = build_settlement(await get_duel(phone, duel), **overrides)
    return await phone.put(f"/duels/{duel['id']}/settlement", json=body)
