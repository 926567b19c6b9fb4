"""Gives every failure of an API view the ApiError shape."""

import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import ApiError, ErrorCode
from common.serializers import ApiErrorSerializer

logger = logging.getLogger(__name__)


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(
                ErrorCode.UNAUTHENTICATED, "The Bearer token is missing, invalid or revoked."
            )
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception.detail))
        case exceptions.UnsupportedMediaType():
            return ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE, str(exception.detail))
        case RequestDataTooBig():
            return ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE,
                f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes.",
            )
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    return None


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, so that Django logs it and calls handler500."""
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(ApiErrorSerializer(error).data, status=error.status)
    if error.code == ErrorCode.UNAUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        response["Retry-After"] = error.retry_after_seconds
    return response
