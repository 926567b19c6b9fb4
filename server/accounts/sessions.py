"""Issues, checks and revokes tokens."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import Account, DeviceSession
from live.notifications import announce_session_revoked

SESSION_IDLE_LIFETIME = timedelta(days=180)
# Bounds the writes to last_used_at to one a day for each session.
SESSION_TOUCH_INTERVAL = timedelta(days=1)


def issue_token(account: Account) -> str:
    token = AccessToken.for_user(account)
    DeviceSession.objects.create(id=token["jti"], account=account)
    return str(token)


def resume_session(token: Token) -> DeviceSession:
    """Return the session of a validated `token`, with its account, and record the use."""
    now = timezone.now()
    try:
        session = DeviceSession.objects.select_related("account").get(pk=token["jti"])
    except DeviceSession.DoesNotExist:
        raise AuthenticationFailed from None

    idle_duration = now - session.last_used_at
    if idle_duration >= SESSION_IDLE_LIFETIME or str(session.account_id) != token["user_id"]:
        raise AuthenticationFailed
    if idle_duration >= SESSION_TOUCH_INTERVAL:
        DeviceSession.objects.filter(pk=session.pk).update(last_used_at=now)
    return session


def revoke_session(account_id: UUID, session_id: UUID) -> None:
    DeviceSession.objects.filter(pk=session_id).delete()
    announce_session_revoked(account_id, session_id)
