from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_account
from common.errors import ApiError, ErrorCode


class IsSubscriber(IsAuthenticated):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if not super().has_permission(request, view):
            return False
        if not get_account(request).is_subscribed:
            raise ApiError(
                ErrorCode.SUBSCRIPTION_INACTIVE, "The account has no active subscription."
            )
        return True
