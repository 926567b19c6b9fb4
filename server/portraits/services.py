from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from django.db import transaction

from accounts.locking import lock_account
from common.errors import ApiError, ErrorCode
from portraits import storage
from portraits.images import reencode_image
from portraits.models import Portrait

MAX_PORTRAITS_PER_ACCOUNT = 500


def purge_portraits(detached_portraits: Iterable[Portrait]) -> None:
    """Delete the files, then their rows. After an outage, delete_detached_portraits resumes."""
    with suppress(storage.StorageUnavailableError):
        for portrait in detached_portraits:
            storage.delete_file(portrait.file_name)
            portrait.delete()


def detach_portrait(account_id: UUID, portrait_id: UUID) -> list[Portrait]:
    """Return the detached row, if there was one. The account must be locked."""
    matches = Portrait.objects.filter(account_id=account_id, portrait_id=portrait_id)
    detached_portraits = list(matches)
    matches.update(account=None)
    return detached_portraits


@transaction.atomic
def attach_portrait(account_id: UUID, portrait: Portrait) -> list[Portrait]:
    """Give `portrait` to the account, and return the row that it replaces, if any."""
    account = lock_account(account_id)
    replaced_portraits = detach_portrait(account_id, portrait.portrait_id)
    if account.portraits.count() >= MAX_PORTRAITS_PER_ACCOUNT:
        raise ApiError(
            ErrorCode.PORTRAIT_LIMIT_REACHED,
            f"The account has reached its limit of {MAX_PORTRAITS_PER_ACCOUNT} portraits.",
        )
    portrait.account = account
    portrait.save(update_fields=["account"])
    return replaced_portraits


def save_portrait(account_id: UUID, portrait_id: UUID, content: bytes) -> None:
    jpeg = reencode_image(content)
    portrait = Portrait.objects.create(portrait_id=portrait_id)
    storage.write_file(portrait.file_name, jpeg)
    try:
        replaced_portraits = attach_portrait(account_id, portrait)
    except ApiError:
        purge_portraits([portrait])
        raise
    purge_portraits(replaced_portraits)


def load_portrait(account_id: UUID, portrait_id: UUID) -> bytes:
    portrait = Portrait.objects.filter(account_id=account_id, portrait_id=portrait_id).first()
    content = storage.read_file(portrait.file_name) if portrait else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no portrait {portrait_id}.")
    return content


def delete_portrait(account_id: UUID, portrait_id: UUID) -> None:
    with transaction.atomic():
        lock_account(account_id)
        detached_portraits = detach_portrait(account_id, portrait_id)
    purge_portraits(detached_portraits)
