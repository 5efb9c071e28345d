"""Receives a multipart upload after the route's dependencies have authorised it.

FastAPI reads a declared body before it runs any dependency, so an upload route declares none. It
sets `max_body_size`, which applies while the body streams, and `openapi_extra=describe_upload()`.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import aiofiles
import aiofiles.os
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from twodown.context import Context
from twodown.errors import ApiError, InvalidRequestError
from twodown.media.files import replace_atomically

FILE_PART_NAME = "file"
MAX_FIELD_COUNT = 8
MAX_FIELD_BYTES = 4096
CHUNK_BYTES = 1024 * 1024

FieldsModel = TypeVar("FieldsModel", bound=BaseModel)


class EmptyFileError(ApiError):
    status_code = 422
    code = "empty_file"
    message = "The uploaded file is empty"


@dataclass(frozen=True)
class Upload:
    fields: dict[str, str]
    file: UploadFile

    def parse_fields(self, model: type[FieldsModel]) -> FieldsModel:
        try:
            return model.model_validate(self.fields)
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error

    async def save(self, destination: Path) -> None:
        """Write the file so that `destination` is either complete or absent."""
        await aiofiles.os.makedirs(destination.parent, exist_ok=True)
        with replace_atomically(destination) as partial_path:
            async with aiofiles.open(partial_path, "wb") as output:
                while chunk := await self.file.read(CHUNK_BYTES):
                    await output.write(chunk)


@asynccontextmanager
async def receive_upload(context: Context, request: Request) -> AsyncIterator[Upload]:
    """Read the body into a temporary file, which is removed on exit.

    Commits first, so that a slow upload holds neither a database connection nor a lock.
    """
    await context.commit()
    try:
        async with request.form(
            max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
        ) as form:
            file = form.get(FILE_PART_NAME)
            if not isinstance(file, UploadFile):
                raise InvalidRequestError(f"The body needs a file part named {FILE_PART_NAME!r}")
            if not file.size:
                raise EmptyFileError
            yield Upload({name: text for name, text in form.items() if isinstance(text, str)}, file)
    except ClientDisconnect as error:
        raise InvalidRequestError("The connection closed before the upload ended") from error


def describe_upload(fields_model: type[BaseModel] | None = None) -> dict[str, Any]:
    """Build the OpenAPI request body: the file, and the text parts of `fields_model`."""
    fields = fields_model.model_json_schema() if fields_model else {}
    schema = {
        "type": "object",
        "properties": {
            **fields.get("properties", {}),
            FILE_PART_NAME: {"type": "string", "format": "binary"},
        },
        "required": [*fields.get("required", []), FILE_PART_NAME],
    }
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}
