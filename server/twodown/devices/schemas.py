from typing import Annotated
from uuid import UUID

from pydantic import Field

from twodown.schemas import Printable, Schema, constrain_text


class DeviceCreate(Schema):
    hardware_id: Annotated[str, constrain_text(200), Printable] | None = Field(
        None, description="The id from react-native-device-info. A browser sends a random one."
    )


class DeviceCredentials(Schema):
    device_id: UUID
    token: str
