import hashlib
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from twodown.context import CurrentContext
from twodown.devices.models import Device
from twodown.errors import ApiError

SELECT_DEVICE = select(Device).where(Device.token_hash == bindparam("token_hash"))

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "A valid device token is required"

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


def hash_secret(secret: str) -> bytes:
    return hashlib.sha256(secret.encode()).digest()


async def find_device(context: CurrentContext, credentials: BearerCredentials) -> Device | None:
    """Return None without a token. An unknown token is refused, so that its phone finds out."""
    return await require_device(context, credentials) if credentials else None


async def require_device(context: CurrentContext, credentials: BearerCredentials) -> Device:
    if credentials is None:
        raise UnauthorizedError
    device = await context.session.scalar(
        SELECT_DEVICE, {"token_hash": hash_secret(credentials.credentials)}
    )
    if device is None:
        raise UnauthorizedError
    return device


CurrentDevice = Annotated[Device, Depends(require_device)]
OptionalDevice = Annotated[Device | None, Depends(find_device)]
