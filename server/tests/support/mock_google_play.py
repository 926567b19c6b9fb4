"""Google's OAuth token endpoint and the Play Developer API, from their documented shapes."""

import json
import re
import threading
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Response

from tests.support.certificates import encode_private_key
from tests.support.factories import format_time, get_future_time

PURCHASE_TOKEN = "purchase.token-1_A"
ACCESS_TOKEN = "access-token"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.castquill/purchases"


@cache
def get_service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockGooglePlay:
    def __init__(self, http_server):
        self.purchases = {}
        self.failure_status = None
        self.acknowledgement_failure_count = 0
        self.is_responsive = threading.Event()
        self.is_responsive.set()
        self.backend = {
            "BACKEND": "billing.stores.google_play.GooglePlayVerifier",
            "OPTIONS": {
                "api_url": http_server.url_for("/").rstrip("/"),
                "service_account_info": {
                    "client_email": "verifier@example.com",
                    "private_key": encode_private_key(get_service_account_key()).decode(),
                    "token_uri": http_server.url_for("/token"),
                },
            },
        }
        for method, path, handler in [
            ("POST", "/token", self.handle_token),
            ("GET", f"{PURCHASES_PATH}/subscriptionsv2/tokens/.+", self.handle_get),
            ("POST", f"{PURCHASES_PATH}/subscriptions/.+:acknowledge", self.handle_acknowledge),
        ]:
            http_server.expect_request(re.compile(path), method).respond_with_handler(handler)

    def set_subscription(
        self,
        state="ACTIVE",
        token=PURCHASE_TOKEN,
        expires_at=None,
        product_id="castquill.monthly",
        **overrides,
    ):
        """Set the store's state, and return the purchase token."""
        line_item = {"productId": product_id}
        if not state.startswith("PENDING"):
            line_item["expiryTime"] = format_time(expires_at or get_future_time(days=30))
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [line_item],
            **overrides,
        }
        return token

    def is_acknowledged(self, token=PURCHASE_TOKEN):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def handle_token(self, request):
        public_key = jwt.Key.load(get_service_account_key().public_key(), "RS256")
        options = {"verify_aud": False}
        claims = jwt.decode(request.form["assertion"], public_key, ["RS256"], options=options)
        is_known_account = claims["iss"] == "verifier@example.com"
        if not is_known_account or not claims["scope"].endswith("/auth/androidpublisher"):
            return Response(json.dumps({"error": "invalid_grant"}), status=400)
        return Response(json.dumps({"access_token": ACCESS_TOKEN, "expires_in": 3600}))

    def handle_get(self, request):
        self.is_responsive.wait()
        if self.failure_status:
            return Response(status=self.failure_status)
        if request.authorization.token != ACCESS_TOKEN:
            return Response(status=401)
        purchase = self.purchases.get(request.path.rpartition("/")[2])
        return Response(json.dumps(purchase)) if purchase else Response(status=404)

    def handle_acknowledge(self, request):
        if self.acknowledgement_failure_count:
            self.acknowledgement_failure_count -= 1
            return Response(status=503)
        *_, product_id, _, token = request.path.removesuffix(":acknowledge").split("/")
        if product_id not in [item["productId"] for item in self.purchases[token]["lineItems"]]:
            return Response(status=400)
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)
