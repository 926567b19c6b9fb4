"""The API's error codes, and the exception that carries one to the client."""

from django.db.models import TextChoices


class ErrorCode(TextChoices):
    INVALID_REQUEST = "invalid_request"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    CODE_EXHAUSTED = "code_exhausted"
    RECEIPT_INVALID = "receipt_invalid"
    IMAGE_INVALID = "image_invalid"
    RECORD_INVALID = "record_invalid"
    RECORD_TOO_DEEP = "record_too_deep"
    RECORD_FUTURE_DATED = "record_future_dated"
    UNAUTHENTICATED = "unauthenticated"
    SUBSCRIPTION_INACTIVE = "subscription_inactive"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    RECORD_LIMIT_REACHED = "record_limit_reached"
    PORTRAIT_LIMIT_REACHED = "portrait_limit_reached"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    TOO_MANY_RECORDS = "too_many_records"
    RECORD_TOO_LARGE = "record_too_large"
    IMAGE_TOO_LARGE = "image_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORE_UNAVAILABLE = "store_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.CODE_EXHAUSTED: 400,
    ErrorCode.RECEIPT_INVALID: 400,
    ErrorCode.IMAGE_INVALID: 400,
    ErrorCode.RECORD_INVALID: 400,
    ErrorCode.RECORD_TOO_DEEP: 400,
    ErrorCode.RECORD_FUTURE_DATED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.SUBSCRIPTION_INACTIVE: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.RECORD_LIMIT_REACHED: 409,
    ErrorCode.PORTRAIT_LIMIT_REACHED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_RECORDS: 413,
    ErrorCode.RECORD_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """`message` is for developers. Clients choose their own wording from `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        attempts_remaining: int | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.attempts_remaining = attempts_remaining
        self.retry_after_seconds = retry_after_seconds

    @property
    def status(self) -> int:
        return STATUS_BY_CODE[self.code]
