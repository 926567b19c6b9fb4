"""The WebSocket that tells a device to pull. docs/server.md describes the protocol."""

import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceSessionAuthentication
from accounts.models import DeviceSession
from accounts.sessions import resume_session
from live.notifications import get_group_name

MAX_MESSAGE_LENGTH = 900


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    SUBSCRIPTION_INACTIVE = 4403
    AUTHENTICATION_TIMEOUT = 4408


def parse_token(text: str | None) -> str | None:
    """Return the token of an `authenticate` message, or None for any other message."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        message = json.loads(text)
    except ValueError:
        return None
    match message:
        case {"type": "authenticate", "token": str(token)} if token.isascii():
            return token
    return None


def authenticate_token(raw_token: str) -> DeviceSession:
    return resume_session(DeviceSessionAuthentication().get_validated_token(raw_token.encode()))


class LiveUpdateConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    session: DeviceSession | None = None
    is_closing = False

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.session:
            group_name = get_group_name(self.session.account_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session or self.is_closing:
            return
        self.timeout_task.cancel()
        token = parse_token(text_data)
        if token is None:
            await self.close_once(CloseCode.INVALID_MESSAGE)
        else:
            await self.subscribe_session(token)

    async def subscribe_session(self, token: str) -> None:
        try:
            session = await database_sync_to_async(authenticate_token)(token)
        except AuthenticationFailed:
            await self.close_once(CloseCode.UNAUTHENTICATED)
            return
        if not session.account.is_subscribed:
            await self.close_once(CloseCode.SUBSCRIPTION_INACTIVE)
            return
        self.session = session
        await self.channel_layer.group_add(get_group_name(session.account_id), self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(settings.LIVE_AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close_once(CloseCode.AUTHENTICATION_TIMEOUT)

    async def close_once(self, code: CloseCode) -> None:
        """ASGI forbids sending after a close, and events can arrive until the peer confirms it."""
        if not self.is_closing:
            self.is_closing = True
            await self.close(code.value)

    def is_own_event(self, event: dict[str, Any]) -> bool:
        return self.session is not None and event["session_id"] == str(self.session.pk)

    # Channels dispatches each event of live.notifications to the method named after its type.

    async def records_changed(self, event: dict[str, Any]) -> None:
        if not self.is_closing and not self.is_own_event(event):
            await self.send(json.dumps({"type": "changed"}))

    async def session_revoked(self, event: dict[str, Any]) -> None:
        if self.is_own_event(event):
            await self.close_once(CloseCode.UNAUTHENTICATED)

    async def account_deleted(self, event: dict[str, Any]) -> None:
        await self.close_once(CloseCode.UNAUTHENTICATED)
