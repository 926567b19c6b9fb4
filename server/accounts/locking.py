from uuid import UUID

from accounts.models import Account
from common.errors import ApiError, ErrorCode


class DeletedAccountError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The account has been deleted.")


def lock_account(account_id: UUID) -> Account:
    """Lock the account's row until the enclosing transaction ends, and return its current state.

    Every write to an account's data locks this row, so none can interleave with its deletion.
    """
    try:
        return Account.objects.select_for_update().get(pk=account_id)
    except Account.DoesNotExist:
        raise DeletedAccountError from None
