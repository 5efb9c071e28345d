"""Request bodies, and calls that set up state through the API. A round is its JSON snapshot."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

PLAYER_NAMES = ["Ann", "Bo", "Cy", "Di"]


def create_id():
    return str(uuid4())


def build_timestamp(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat(timespec="milliseconds")


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and the error code."""
    assert response.json().keys() == {"code", "message"}, response.text
    return response.status_code, response.json()["code"]


def build_round(player_count=2, **overrides):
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


def build_score(golf_round, hole=1, gross=4, player_index=0, **overrides):
    return {
        "operationId": create_id(),
        "playerId": golf_round["players"][player_index]["id"],
        "hole": hole,
        "gross": gross,
        "isPickedUp": False,
        "updatedAt": build_timestamp(),
        **overrides,
    }


def build_card(golf_round, holes=range(1, 19)):
    """A 4 for every player on each of `holes`."""
    return [
        build_score(golf_round, hole, player_index=player_index)
        for hole in holes
        for player_index in range(len(golf_round["players"]))
    ]


def build_operation(**fields):
    return {"operationId": create_id(), **fields}


def build_bet(segment="front", start_hole=1, end_hole=9, **overrides):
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


def build_finish(snapshot, **overrides):
    """Settle `snapshot` with every bet halved."""
    return {
        **build_operation(inputs=snapshot, earlyEnd=None, lines=[]),
        "netCentsByPlayer": {player["id"]: 0 for player in snapshot["players"]},
        "bets": [build_bet(), build_bet("back", 10, 18), build_bet("total", 1, 18)],
        **overrides,
    }


async def register_phone(client, hardware_id=None):
    credentials = read_json(await client.post("/devices", json={"hardwareId": hardware_id}))
    client.headers["Authorization"] = f"Bearer {credentials['token']}"
    client.device_id = credentials["deviceId"]
    return client


async def create_round(phone, player_count=2, **overrides):
    return read_json(await phone.post("/rounds", json=build_round(player_count, **overrides)))


async def get_round(client, golf_round):
    return read_json(await client.get(f"/rounds/{golf_round['code']}"))


async def join_round(phone, golf_round, player_index=None, display_name="Guest"):
    """Join as the player at `player_index`, or as a viewer."""
    player_id = None if player_index is None else golf_round["players"][player_index]["id"]
    body = {"displayName": display_name, "playerId": player_id}
    return read_json(await phone.post(f"/rounds/{golf_round['code']}/join", json=body))


async def put_scores(phone, golf_round, *scores):
    return await phone.put(f"/rounds/{golf_round['id']}/scores", json={"scores": scores})


async def patch_round(phone, golf_round, **fields):
    return await phone.patch(f"/rounds/{golf_round['id']}", json=build_operation(**fields))


async def finish_round(host, golf_round, early_end="void"):
    """Finish the round as the server now has it."""
    body = build_finish(await get_round(host, golf_round), earlyEnd=early_end)
    return read_json(await host.post(f"/rounds/{golf_round['id']}/finish", json=body))


async def post_message(phone, golf_round, text="Nice putt", **overrides):
    body = {"id": create_id(), "text": text, **overrides}
    return await phone.post(f"/rounds/{golf_round['id']}/chat", json=body)


async def report_new_message(phone, golf_round):
    message = read_json(await post_message(phone, golf_round))
    body = {"id": create_id(), "targetType": "message", "targetId": message["id"]}
    return await phone.post(f"/rounds/{golf_round['code']}/reports", json=body)
