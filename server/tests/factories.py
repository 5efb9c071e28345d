"""Request bodies, and calls that set up state through the API. A round is its JSON snapshot."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from httpx import AsyncClient, Response

Json = dict[str, Any]

PLAYER_NAMES = ["Ann", "Bo", "Cy", "Di"]


class Phone(AsyncClient):
    """A client that sends a device's token once it is registered."""

    device_id: str


def create_id() -> str:
    return str(uuid4())


def build_timestamp(**offset: float) -> str:
    return (datetime.now(UTC) + timedelta(**offset)).isoformat(timespec="milliseconds")


def read_json(response: Response) -> Json:
    assert response.is_success, response.text
    body: Json = response.json()
    return body


def read_error(response: Response) -> tuple[int, str]:
    """Return the status and the error code."""
    assert response.json().keys() == {"code", "message"}, response.text
    return response.status_code, response.json()["code"]


def build_round(player_count: int = 2, **overrides: Any) -> Json:
    return {
        "id": create_id(),
        "courseName": "Mid Pines",
        "format": "singles" if player_count == 2 else "fourball",
        "currency": "USD",
        "stakeCents": 1000,
        "autoPressMode": "standard",
        "pressTrigger": 2,
        "autoPressTotal": True,
        "allowancePct": 100,
        "startingHole": 1,
        "playersMayScore": False,
        "joinRole": "player",
        "createdAt": build_timestamp(),
        "holes": [{"number": number, "par": 4, "strokeIndex": number} for number in range(1, 19)],
        "players": [
            {
                "id": create_id(),
                "name": name,
                "handicapIndex": 10,
                "team": "A" if index < player_count / 2 else "B",
            }
            for index, name in enumerate(PLAYER_NAMES[:player_count])
        ],
        **overrides,
    }


def build_score(
    golf_round: Json, hole: int = 1, gross: int | None = 4, player_index: int = 0, **overrides: Any
) -> Json:
    return {
        "operationId": create_id(),
        "playerId": golf_round["players"][player_index]["id"],
        "hole": hole,
        "gross": gross,
        "isPickedUp": False,
        "updatedAt": build_timestamp(),
        **overrides,
    }


def build_card(golf_round: Json, holes: Iterable[int] = range(1, 19)) -> list[Json]:
    """A 4 for every player on each of `holes`."""
    return [
        build_score(golf_round, hole, player_index=player_index)
        for hole in holes
        for player_index in range(len(golf_round["players"]))
    ]


def build_operation(**fields: Any) -> Json:
    return {"operationId": create_id(), **fields}


def build_bet(
    segment: str = "front", start_hole: int = 1, end_hole: int = 9, **overrides: Any
) -> Json:
    return {
        "key": segment,
        "parentKey": None,
        "segment": segment,
        "startHole": start_hole,
        "endHole": end_hole,
        "kind": "base",
        "openedBy": None,
        "status": "closed",
        "result": "halved",
        "margin": 0,
        "holesRemaining": 0,
        **overrides,
    }


def build_finish(snapshot: Json, **overrides: Any) -> Json:
    """Settle `snapshot` with every bet halved."""
    return {
        **build_operation(inputs=snapshot, earlyEnd=None, lines=[]),
        "netCentsByPlayer": {player["id"]: 0 for player in snapshot["players"]},
        "bets": [build_bet(), build_bet("back", 10, 18), build_bet("total", 1, 18)],
        **overrides,
    }


async def register_phone(client: Phone, hardware_id: str | None = None) -> Phone:
    credentials = read_json(await client.post("/devices", json={"hardwareId": hardware_id}))
    client.headers["Authorization"] = f"Bearer {credentials['token']}"
    client.device_id = credentials["deviceId"]
    return client


async def create_round(phone: AsyncClient, player_count: int = 2, **overrides: Any) -> Json:
    return read_json(await phone.post("/rounds", json=build_round(player_count, **overrides)))


async def get_round(client: AsyncClient, golf_round: Json) -> Json:
    return read_json(await client.get(f"/rounds/{golf_round['code']}"))


async def join_round(
    phone: AsyncClient,
    golf_round: Json,
    player_index: int | None = None,
    display_name: str = "Guest",
) -> Json:
    """Join as the player at `player_index`, or as a viewer."""
    player_id = None if player_index is None else golf_round["players"][player_index]["id"]
    body = {"displayName": display_name, "playerId": player_id}
    return read_json(await phone.post(f"/rounds/{golf_round['code']}/join", json=body))


async def put_scores(phone: AsyncClient, golf_round: Json, *scores: Json) -> Response:
    return await phone.put(f"/rounds/{golf_round['id']}/scores", json={"scores": scores})


async def patch_round(phone: AsyncClient, golf_round: Json, **fields: Any) -> Response:
    return await phone.patch(f"/rounds/{golf_round['id']}", json=build_operation(**fields))


async def finish_round(host: AsyncClient, golf_round: Json, early_end: str | None = "void") -> Json:
    """Finish the round as the server now has it."""
    body = build_finish(await get_round(host, golf_round), earlyEnd=early_end)
    return read_json(await host.post(f"/rounds/{golf_round['id']}/finish", json=body))


async def post_message(
    phone: AsyncClient, golf_round: Json, text: str = "Nice putt", **overrides: Any
) -> Response:
    body = {"id": create_id(), "text": text, **overrides}
    return await phone.post(f"/rounds/{golf_round['id']}/chat", json=body)


async def report_new_message(
    phone: AsyncClient, golf_round: Json, text: str = "Nice putt", **overrides: Any
) -> Response:
    message = read_json(await post_message(phone, golf_round, text))
    body = {"id": create_id(), "targetType": "message", "targetId": message["id"], **overrides}
    return await phone.post(f"/rounds/{golf_round['code']}/reports", json=body)
