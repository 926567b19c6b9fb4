from collections.abc import Sequence
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from billing.permissions import IsSubscriber
from common.errors import ErrorCode
from common.parsers import read_limited_body
from common.schema import SUBSCRIBER_ERRORS, describe_errors
from portraits.services import delete_portrait, load_portrait, save_portrait

UPLOAD_MEDIA_TYPES = ("image/jpeg", "image/png", "image/webp", "application/octet-stream")


class PortraitView(APIView):
    def get_permissions(self) -> Sequence[BasePermission]:
        """Only uploads need a subscription: after a lapse the owner can still read and delete."""
        return [IsSubscriber() if self.request.method == "PUT" else IsAuthenticated()]

    @extend_schema(
        operation_id="uploadPortrait",
        request=dict.fromkeys(UPLOAD_MEDIA_TYPES, OpenApiTypes.BINARY),
        responses={
            204: None,
            **describe_errors(
                *SUBSCRIBER_ERRORS,
                ErrorCode.IMAGE_INVALID,
                ErrorCode.NOT_FOUND,
                ErrorCode.PORTRAIT_LIMIT_REACHED,
                ErrorCode.PAYLOAD_TOO_LARGE,
                ErrorCode.IMAGE_TOO_LARGE,
            ),
        },
    )
    def put(self, request: Request, portrait_id: UUID) -> Response:
        """Store or replace a portrait. The body is the image: at most 5 MB and 25 megapixels."""
        save_portrait(get_account(request).pk, portrait_id, read_limited_body(request))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="downloadPortrait",
        responses={
            (200, "image/jpeg"): OpenApiTypes.BINARY,
            **describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.NOT_FOUND),
        },
    )
    def get(self, request: Request, portrait_id: UUID) -> HttpResponse:
        """Return a portrait as a JPEG of at most 1024 pixels a side, without metadata."""
        content = load_portrait(get_account(request).pk, portrait_id)
        return HttpResponse(
            content, content_type="image/jpeg", headers={"Cache-Control": "private, no-cache"}
        )

    @extend_schema(
        operation_id="deletePortrait",
        responses={204: None, **describe_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.NOT_FOUND)},
    )
    def delete(self, request: Request, portrait_id: UUID) -> Response:
        """Delete a portrait. Succeeds if the account has none with this id."""
        delete_portrait(get_account(request).pk, portrait_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
