from uuid import UUID

from twodown.schemas import Schema


class LiveSummary(Schema):
    id: UUID
