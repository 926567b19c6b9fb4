"""Publishes events to an account's WebSockets. Delivery is best effort."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


def get_group_name(account_id: UUID) -> str:
    return f"account.{account_id}"


@async_to_sync
async def publish_event(account_id: UUID, event: dict[str, str]) -> None:
    """Log a failure instead of raising it: the write that caused `event` is already committed."""
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(get_group_name(account_id), event)
    except (RedisError, OSError) as error:
        logger.warning("Publishing %s failed: %r", event["type"], error)


def announce_records_changed(account_id: UUID, origin_session_id: UUID) -> None:
    publish_event(account_id, {"type": "records.changed", "session_id": str(origin_session_id)})


def announce_session_revoked(account_id: UUID, session_id: UUID) -> None:
    publish_event(account_id, {"type": "session.revoked", "session_id": str(session_id)})


def announce_account_deleted(account_id: UUID) -> None:
    publish_event(account_id, {"type": "account.deleted"})
