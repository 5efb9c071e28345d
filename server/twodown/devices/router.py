from fastapi import APIRouter, Request

from twodown.context import CurrentContext
from twodown.devices import service
from twodown.devices.auth import CurrentDevice
from twodown.devices.schemas import DeviceCreate, DeviceCredentials
from twodown.rate_limits import get_client_address

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201)
async def register_device(
    context: CurrentContext, request: Request, body: DeviceCreate
) -> DeviceCredentials:
    await context.rate_limiter.consume(
        "registration", context.settings.registration_rate_limit, get_client_address(request)
    )
    return await service.register_device(context, body.hardware_id)


@router.delete("/devices/me", status_code=204)
async def delete_device(context: CurrentContext, device: CurrentDevice) -> None:
    """Delete this device with the rounds it hosts, its memberships, messages and Moments."""
    await service.delete_device(context, device)
