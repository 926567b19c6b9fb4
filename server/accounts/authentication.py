from typing import Any, cast
from uuid import UUID

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import Account
from accounts.sessions import resume_session


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts a token only while its DeviceSession exists, which makes tokens revocable."""

    def get_user(self, validated_token: Token) -> Any:
        return resume_session(validated_token).account


class DeviceSessionScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceSessionAuthentication"
    name = "bearerAuth"


def get_account(request: Request) -> Account:
    """Return the account of a request that passed IsAuthenticated."""
    return cast(Account, request.user)


def get_session_id(request: Request) -> UUID:
    return UUID(cast(Token, request.auth)["jti"])
