from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account, get_session_id
from accounts.codes import issue_code, redeem_code
from accounts.deletion import delete_account
from accounts.models import Account
from accounts.rate_limits import identify_client
from accounts.serializers import (
    CodeRequestSerializer,
    SignInRequestSerializer,
    SignInResponseSerializer,
)
from accounts.sessions import issue_token, revoke_session
from billing.entitlements import get_account_entitlement
from common.errors import ErrorCode
from common.schema import BODY_ERRORS, describe_errors
from common.validation import validate_input
from common.views import PublicAPIView


class RequestCodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestCode",
        request=CodeRequestSerializer,
        responses={
            204: None,
            **describe_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE),
        },
    )
    def post(self, request: Request) -> Response:
        """Email a six-digit code that is valid for 10 minutes and five attempts."""
        body = validate_input(CodeRequestSerializer(), request.data)
        issue_code(body["email"], identify_client(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicAPIView):
    @extend_schema(
        operation_id="verifyCode",
        request=SignInRequestSerializer,
        responses={
            200: SignInResponseSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.CODE_INCORRECT,
                ErrorCode.CODE_EXPIRED,
                ErrorCode.CODE_EXHAUSTED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a token. The first sign-in creates the account."""
        body = validate_input(SignInRequestSerializer(), request.data)
        address_digest = redeem_code(body["email"], body["code"])
        account, _ = Account.objects.get_or_create(address_digest=address_digest)
        session = {
            "token": issue_token(account),
            "account_id": account.pk,
            "entitlement": get_account_entitlement(account.pk),
        }
        return Response(SignInResponseSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="signOut",
        request=None,
        responses={204: None, **describe_errors(ErrorCode.UNAUTHENTICATED)},
    )
    def post(self, request: Request) -> Response:
        """Revoke this token and close its WebSockets. Other devices stay signed in."""
        revoke_session(get_account(request).pk, get_session_id(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(ErrorCode.UNAUTHENTICATED)},
    )
    def delete(self, request: Request) -> Response:
        """Delete the account with every token, record and portrait. Store billing continues."""
        delete_account(get_account(request).pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
