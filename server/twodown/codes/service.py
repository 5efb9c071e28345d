import re
import secrets
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from twodown.codes.models import Code, CodeKind
from twodown.context import Context
from twodown.rate_limits import get_client_address

T = TypeVar("T")

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(typed_code: str) -> str | None:
    """Accept lower case, spaces and dashes. Return None for anything that cannot be a code."""
    code = re.sub(r"[\s-]", "", typed_code).upper()
    return code if CODE_PATTERN.fullmatch(code) else None


async def assign_code(session: AsyncSession, kind: CodeKind, owner_id: UUID) -> str | None:
    """Return a new code, or None if `owner_id` already had one.

    Of two concurrent calls for one `owner_id`, the second waits for the first to commit.
    """
    while True:
        code = await session.scalar(
            insert(Code)
            .values(code=generate_code(), kind=kind, owner_id=owner_id)
            .on_conflict_do_nothing()
            .returning(Code.code)
        )
        if code or await has_code(session, kind, owner_id):
            return code


async def has_code(session: AsyncSession, kind: CodeKind, owner_id: UUID) -> bool:
    """Return True if `owner_id` was ever assigned a code, even if it has since been deleted."""
    return await session.scalar(select(Code).filter_by(kind=kind, owner_id=owner_id)) is not None


async def look_up_code(
    context: Context,
    connection: HTTPConnection,
    typed_code: str,
    find_owner: Callable[[str], Awaitable[T | None]],
) -> T | None:
    """Return `find_owner(code)`, under the per-address limit on failed lookups.

    An address that has used up the limit is refused for valid codes too, or it could still guess.
    A code that was once assigned is no guess, so phones that poll a deleted round do not count.
    """
    limit = ("failed lookup", context.settings.failed_lookup_rate_limit)
    address = get_client_address(connection)
    await context.rate_limiter.check(*limit, address)
    code = parse_code(typed_code)
    if code is None:
        return None
    owner = await find_owner(code)
    if owner is None and await context.session.get(Code, code) is None:
        await context.rate_limiter.consume(*limit, address)
    return owner
