from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session_id
from billing.permissions import IsSubscriber
from common.errors import ApiError, ErrorCode
from common.schema import BODY_ERRORS, SUBSCRIBER_ERRORS, describe_errors
from common.validation import validate_input
from sync.pull import pull_page
from sync.push import push_versions
from sync.serializers import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushedRecordSerializer,
    PushRequestSerializer,
    PushResponseSerializer,
)
from sync.versions import PushedVersion, build_version

# Constructing a serializer deep-copies its fields, an eighth of the cost of a small push. These
# instances hold no request state, because only run_validation and to_representation are called.
PUSH_REQUEST = PushRequestSerializer()
PUSHED_RECORD = PushedRecordSerializer()
PUSH_RESPONSE = PushResponseSerializer()
PULL_QUERY = PullQuerySerializer()
PULL_RESPONSE = PullResponseSerializer()


def parse_records(raw_records: list[Any]) -> list[PushedVersion | ApiError]:
    now = timezone.now()
    items: list[PushedVersion | ApiError] = []
    for raw_record in raw_records:
        try:
            record_fields = validate_input(PUSHED_RECORD, raw_record, ErrorCode.RECORD_INVALID)
            items.append(build_version(now, **record_fields))
        except ApiError as error:
            items.append(error)
    return items


class PushView(APIView):
    permission_classes = (IsSubscriber,)

    @extend_schema(
        operation_id="pushRecords",
        request=PushRequestSerializer,
        responses={
            200: PushResponseSerializer,
            **describe_errors(*BODY_ERRORS, *SUBSCRIBER_ERRORS, ErrorCode.TOO_MANY_RECORDS),
        },
    )
    def post(self, request: Request) -> Response:
        """Store changed records. Idempotent; a rejected record does not affect the others."""
        body = validate_input(PUSH_REQUEST, request.data)
        results = push_versions(
            get_account(request).pk, get_session_id(request), parse_records(body["records"])
        )
        reply = {"results": results, "server_time": timezone.now()}
        return Response(PUSH_RESPONSE.to_representation(reply))


class PullView(APIView):
    permission_classes = (IsSubscriber,)

    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={
            200: PullResponseSerializer,
            **describe_errors(ErrorCode.INVALID_REQUEST, *SUBSCRIBER_ERRORS),
        },
    )
    def get(self, request: Request) -> Response:
        """Return a page of the records and conflicts that changed after `since`, oldest first."""
        query = validate_input(PULL_QUERY, request.query_params)
        page = pull_page(get_account(request), query["since"])
        reply = {"page": page, "server_time": timezone.now()}
        return Response(PULL_RESPONSE.to_representation(reply))
