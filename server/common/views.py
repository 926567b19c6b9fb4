from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError, ErrorCode
from common.schema import describe_errors
from common.serializers import ApiErrorSerializer, HealthSerializer


class PublicAPIView(APIView):
    """An endpoint that ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Check that the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def build_error_response(code: ErrorCode, message: str) -> JsonResponse:
    error = ApiError(code, message)
    return JsonResponse(ApiErrorSerializer(error).data, status=error.status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.INVALID_REQUEST, "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND, "No endpoint matches the request path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly.")
