from uuid import UUID

from twodown.schemas import Schema


class DuelSummary(Schema):
    id: UUID
    code: str
