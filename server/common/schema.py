"""Building blocks for the views' OpenAPI annotations."""

from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse

from common.errors import STATUS_BY_CODE, ErrorCode
from common.serializers import ApiErrorSerializer

BODY_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)
SUBSCRIBER_ERRORS = (ErrorCode.UNAUTHENTICATED, ErrorCode.SUBSCRIPTION_INACTIVE)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return the responses for `codes`, and for the failures that any operation can have."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[STATUS_BY_CODE[code]].append(f"`{code}`")
    return {
        status: OpenApiResponse(ApiErrorSerializer, description=", ".join(names))
        for status, names in sorted(codes_by_status.items())
    }
