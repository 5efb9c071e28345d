"""The client side of the sync protocol, reduced to what the restart tests need."""

import asyncio
import json
from contextlib import suppress

import httpx
from websockets import WebSocketException

from tests.factories import put_scores
from tests.servers import connect_socket

RETRY_DELAY_SECONDS = 0.1


class Scorer:
    """Retries each write until it is acknowledged, as the phone's outbox does."""

    def __init__(self, phone, golf_round):
        self.phone = phone
        self.golf_round = golf_round
        self.failure_count = 0

    async def write_scores(self, scores):
        for score in scores:
            while not await self.try_write(score):
                self.failure_count += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def try_write(self, score):
        try:
            response = await put_scores(self.phone, self.golf_round, score)
        except httpx.TransportError:
            return False
        assert response.status_code in {200, 503}, response.text
        return response.is_success


class Viewer:
    """Applies score events in order, and fetches the snapshot only after a gap."""

    def __init__(self, server_url, golf_round):
        self.server_url = server_url
        self.path = f"/rounds/{golf_round['code']}"
        self.revision = 0
        self.operation_ids = set()

    async def follow_round(self):
        while True:
            with suppress(OSError, WebSocketException, httpx.HTTPError):
                async with connect_socket(self.server_url, f"{self.path}/socket") as connection:
                    async for frame in connection:
                        await self.apply_event(json.loads(frame))
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def apply_event(self, event):
        if event["type"] == "score" and event["revision"] == self.revision + 1:
            self.apply_scores(event)
        elif event["revision"] > self.revision:
            async with httpx.AsyncClient(trust_env=False) as client:
                response = await client.get(self.server_url + self.path)
            self.apply_scores(response.raise_for_status().json())

    def apply_scores(self, source):
        self.revision = source["revision"]
        self.operation_ids |= {score["operationId"] for score in source["scores"]}
