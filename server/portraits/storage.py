"""The storage interface of portraits, over the backend in STORAGES["portraits"]."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import storages

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class StorageUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "The portrait storage is unavailable.")


@contextmanager
def translate_backend_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError, OSError) as error:
        logger.error("Portrait storage failed: %r", error)
        raise StorageUnavailableError from error


def write_file(file_name: str, content: bytes) -> None:
    with translate_backend_errors():
        storages["portraits"].save(file_name, ContentFile(content))


def read_file(file_name: str) -> bytes | None:
    """Return None if the file does not exist."""
    with translate_backend_errors():
        try:
            with storages["portraits"].open(file_name) as file:
                return bytes(file.read())
        except FileNotFoundError:
            return None


def delete_file(file_name: str) -> None:
    """Succeed if the file does not exist."""
    with translate_backend_errors():
        storages["portraits"].delete(file_name)
