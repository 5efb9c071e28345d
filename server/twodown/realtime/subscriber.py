import asyncio
from contextlib import suppress
from enum import IntEnum

from starlette.websockets import WebSocket, WebSocketDisconnect

CLOSE_TIMEOUT_SECONDS = 2


class CloseCode(IntEnum):
    RETRY_LATER = 1013
    NOT_FOUND = 4404
    TOO_SLOW = 4408
    RATE_LIMITED = 4429


class Subscriber:
    """One socket, with a bounded queue so that a slow reader never delays the others."""

    def __init__(self, websocket: WebSocket, queue_size: int, is_viewer: bool) -> None:
        self.is_viewer = is_viewer
        self._websocket = websocket
        self._frames: asyncio.Queue[str | CloseCode] = asyncio.Queue(queue_size)
        self._overflowed = asyncio.get_running_loop().create_future()

    def enqueue(self, frame: str | CloseCode) -> None:
        try:
            self._frames.put_nowait(frame)
        except asyncio.QueueFull:
            if not self._overflowed.done():
                self._overflowed.set_result(None)

    async def run(self) -> None:
        """Send queued frames until either side closes or the queue overflows."""
        tasks = [
            asyncio.create_task(self._send_frames()),
            asyncio.create_task(self._wait_for_disconnect()),
        ]
        try:
            await asyncio.wait([*tasks, self._overflowed], return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        if self._overflowed.done():
            await close_socket(self._websocket, CloseCode.TOO_SLOW)

    async def _send_frames(self) -> None:
        with suppress(WebSocketDisconnect, RuntimeError):
            while isinstance(frame := await self._frames.get(), str):
                await self._websocket.send_text(frame)
            await close_socket(self._websocket, frame)

    async def _wait_for_disconnect(self) -> None:
        """Discard whatever the client sends: the socket is one-way."""
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass


async def close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    # Starlette and uvicorn raise RuntimeError for a socket that is already closed.
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code, close_code.name.lower())
