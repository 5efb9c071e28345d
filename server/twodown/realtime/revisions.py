import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable, Collection

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

RevisionReader = Callable[[AsyncSession, Collection[str]], Awaitable[dict[str, int]]]
"""Returns the revision for each of the codes whose round or duel still exists."""


class RevisionLoader:
    """Merges concurrent reads into one query, so that connecting sockets share a connection."""

    def __init__(self, engine: AsyncEngine) -> None:
        # A lone read needs no transaction, which would triple its round trips.
        self._create_session = async_sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        )
        self._lock = asyncio.Lock()
        self._pending_codes: dict[RevisionReader, set[str]] = defaultdict(set)
        self._next_reads: dict[RevisionReader, asyncio.Task[dict[str, int]]] = {}

    async def load_revision(self, read_revisions: RevisionReader, code: str) -> int | None:
        """Return the revision from a query that starts after this call; None for no such code."""
        if read_revisions not in self._pending_codes:
            self._next_reads[read_revisions] = asyncio.create_task(self._read(read_revisions))
        self._pending_codes[read_revisions].add(code)
        return (await asyncio.shield(self._next_reads[read_revisions])).get(code)

    async def _read(self, read_revisions: RevisionReader) -> dict[str, int]:
        async with self._lock, self._create_session() as session:
            return await read_revisions(session, self._pending_codes.pop(read_revisions))
