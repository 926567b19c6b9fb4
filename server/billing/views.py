from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from accounts.rate_limits import consume_rate_limit, identify_client
from billing.entitlements import get_account_entitlement
from billing.serializers import EntitlementSerializer, ReceiptSerializer
from billing.verification import verify_receipt
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, describe_errors
from common.validation import validate_input


class VerifyReceiptView(APIView):
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="verifyReceipt",
        request=ReceiptSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.RECEIPT_INVALID,
                ErrorCode.UNAUTHENTICATED,
                ErrorCode.RATE_LIMITED,
                ErrorCode.STORE_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Verify a receipt with its store. An expired or refunded one gives the plan `none`.

        With a token, the subscription moves to that account and the reply is the account's
        entitlement.
        """
        body = validate_input(ReceiptSerializer(), request.data)
        consume_rate_limit("receipt-per-client", identify_client(request))
        account_id = get_account(request).pk if request.user.is_authenticated else None
        entitlement = verify_receipt(body["platform"], body["receipt"], account_id)
        return Response(EntitlementSerializer(entitlement).data)


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(ErrorCode.UNAUTHENTICATED)},
    )
    def get(self, request: Request) -> Response:
        """Return the account's entitlement, for a device that has no receipt."""
        entitlement = get_account_entitlement(get_account(request).pk)
        return Response(EntitlementSerializer(entitlement).data)
