from starlette.websockets import WebSocket

from twodown.codes.service import look_up_code
from twodown.context import Resources
from twodown.errors import RateLimitedError
from twodown.middleware import report_failure
from twodown.realtime.hub import build_heartbeat
from twodown.realtime.revisions import RevisionReader
from twodown.realtime.subscriber import CloseCode, Subscriber, close_socket


async def serve_socket(
    websocket: WebSocket, typed_code: str, read_revisions: RevisionReader, is_viewer: bool = True
) -> None:
    """Stream the events of the round or duel with `typed_code`, holding no database connection.

    A refusal is a close code, because browsers hide the status of a refused handshake.
    """
    resources: Resources = websocket.app.state.resources

    async def find_channel(code: str) -> tuple[str, int] | None:
        revision = await resources.hub.revisions.load_revision(read_revisions, code)
        return None if revision is None else (code, revision)

    await websocket.accept()
    try:
        async with resources.open_context() as context:
            channel = await look_up_code(context, websocket, typed_code, find_channel)
    except RateLimitedError:
        return await close_socket(websocket, CloseCode.RATE_LIMITED)
    except Exception as error:
        report_failure(error)
        return await close_socket(websocket, CloseCode.RETRY_LATER)
    if channel is None:
        return await close_socket(websocket, CloseCode.NOT_FOUND)

    # A write since the read is revealed by the `viewers` event that follows every subscription.
    code, revision = channel
    subscriber = Subscriber(websocket, resources.settings.socket_queue_size, is_viewer)
    subscriber.enqueue(build_heartbeat(revision))
    return await resources.hub.stream_events(subscriber, code, read_revisions)
