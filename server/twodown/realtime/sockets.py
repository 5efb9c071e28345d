from starlette.websockets import WebSocket

from twodown.codes.service import look_up_code
from twodown.context import Resources
from twodown.errors import RateLimitedError
from twodown.middleware import report_failure
from twodown.realtime.hub import RevisionReader
from twodown.realtime.subscriber import CloseCode, close_socket


async def serve_socket(
    websocket: WebSocket, typed_code: str, read_revisions: RevisionReader, is_viewer: bool = True
) -> None:
    """Stream the events of the round or duel with `typed_code`, holding no database connection.

    A refusal is a close code, because browsers hide the status of a refused handshake.
    """
    resources: Resources = websocket.app.state.resources

    async def stream_events(code: str) -> bool | None:
        return await resources.hub.stream_events(websocket, code, read_revisions, is_viewer) or None

    await websocket.accept()
    try:
        async with resources.open_context() as context:
            was_found = await look_up_code(context, websocket, typed_code, stream_events)
        if not was_found:
            await close_socket(websocket, CloseCode.NOT_FOUND)
    except RateLimitedError:
        await close_socket(websocket, CloseCode.RATE_LIMITED)
    except Exception as error:
        report_failure(error)
        await close_socket(websocket, CloseCode.RETRY_LATER)
