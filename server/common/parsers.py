import json
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest
from rest_framework.parsers import BaseParser

from common.errors import ApiError, ErrorCode


def read_limited_body(stream: IO[bytes] | HttpRequest) -> bytes:
    max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    body = stream.read(max_bytes + 1)
    if len(body) > max_bytes:
        raise RequestDataTooBig
    return body


class LimitedJSONParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return json.loads(read_limited_body(stream).decode())
        except ValueError as error:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"The request body is not UTF-8 JSON: {error}"
            ) from error
        except RecursionError as error:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, "The request body is nested too deeply to parse."
            ) from error
