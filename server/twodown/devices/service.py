import secrets
from uuid import uuid4

from sqlalchemy import select

from twodown.clock import get_current_time
from twodown.context import Context
from twodown.devices.auth import hash_secret
from twodown.devices.models import Device
from twodown.devices.schemas import DeviceCredentials
from twodown.moments import hooks as moment_hooks
from twodown.rounds.changes import publish_state
from twodown.rounds.models import Member, Round
from twodown.rounds.service import delete_round


async def register_device(context: Context, hardware_id: str | None) -> DeviceCredentials:
    device_id = uuid4()
    token = secrets.token_urlsafe(32)
    context.session.add(
        Device(
            id=device_id,
            token_hash=hash_secret(token),
            hardware_hash=hash_secret(hardware_id or str(device_id)),
            created_at=get_current_time(),
        )
    )
    await context.commit()
    return DeviceCredentials(device_id=device_id, token=token)


async def delete_device(context: Context, device: Device) -> None:
    """Delete the device with the rounds it hosts, its memberships, messages and Moments.

    Scores that it entered in other hosts' rounds stay, without its name.
    """
    memberships = await context.session.execute(
        select(Round, Member)
        .join(Member, Member.round_id == Round.id)
        .where(Member.device_id == device.id)
        .order_by(Round.id)
        .with_for_update(of=Round, key_share=True)
    )
    for golf_round, member in memberships.all():
        if member.role == "host":
            await delete_round(context, golf_round)
        else:
            await moment_hooks.handle_member_deletion(context, member)
            publish_state(context, golf_round, "content_removed")
    await context.session.delete(device)
    await context.commit()
