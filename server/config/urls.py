from django.urls import path

from accounts.views import AccountView, RequestCodeView, SignOutView, VerifyCodeView
from billing.views import EntitlementView, VerifyReceiptView
from common.views import HealthView
from legal.views import confirm_deletion, request_deletion, show_privacy, show_terms
from portraits.views import PortraitView
from sync.views import PullView, PushView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("auth/account", AccountView.as_view()),
    path("sync/push", PushView.as_view()),
    path("sync/pull", PullView.as_view()),
    path("billing/verify", VerifyReceiptView.as_view()),
    path("billing/entitlement", EntitlementView.as_view()),
    path("portraits/<uuid:portrait_id>", PortraitView.as_view()),
    path("terms", show_terms, name="terms"),
    path("privacy", show_privacy, name="privacy"),
    path("account-deletion", request_deletion, name="request-deletion"),
    path("account-deletion/confirm", confirm_deletion, name="confirm-deletion"),
]

handler400 = "common.views.handle_bad_request"
handler404 = "common.views.handle_not_found"
handler500 = "common.views.handle_server_error"
