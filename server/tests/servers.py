"""Real sockets for tests: an in-process server, and a WebSocket client."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 20


async def wait_until(is_done, timeout_seconds=TIMEOUT_SECONDS):
    """Poll `is_done`, which may be async, until it returns a true value, and return that."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = is_done()
            if result := (await result if asyncio.iscoroutine(result) else result):
                return result
            await asyncio.sleep(0.02)


@asynccontextmanager
async def serve_app(app):
    """Serve an app whose lifespan is already running, and yield its URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


def connect_socket(server_url, path):
    return connect(server_url.replace("http", "ws", 1) + path, proxy=None)


@asynccontextmanager
async def open_socket(server_url, path):
    """Connect, and wait for the first heartbeat: every later event reaches this socket."""
    async with connect_socket(server_url, path) as connection:
        await receive_event(connection, "heartbeat")
        yield connection


async def receive_event(connection, event_type, **expected_fields):
    """Return the next event with `event_type` and `expected_fields`, skipping the others."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            event = json.loads(await connection.recv())
            if event["type"] == event_type and expected_fields.items() <= event.items():
                return event
