"""The App Store Server API's Get All Subscription Statuses, from Apple's documented shapes."""

import json
import re
import threading

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from werkzeug import Response

from tests.support.certificates import SigningChain, encode_private_key
from tests.support.factories import get_future_time

TRANSACTION_ID = "2000000000000001"


def to_milliseconds(timestamp):
    return int(timestamp.timestamp() * 1000)


def build_transaction(expires_at=None, **overrides):
    return {
        "originalTransactionId": TRANSACTION_ID,
        "bundleId": "app.castquill",
        "productId": "castquill.monthly",
        "environment": "Production",
        "expiresDate": to_milliseconds(expires_at or get_future_time(days=30)),
        "signedDate": to_milliseconds(get_future_time()),
        **overrides,
    }


class MockAppStore:
    def __init__(self, http_server):
        self.chain = SigningChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.items_by_environment = {"Production": {}, "Sandbox": {}}
        self.failure_status = None
        self.is_responsive = threading.Event()
        self.is_responsive.set()
        self.backend = {
            "BACKEND": "billing.stores.app_store.AppStoreVerifier",
            "OPTIONS": {
                "issuer_id": "issuer-id",
                "key_id": "key-id",
                "private_key_pem": encode_private_key(self.api_key),
                "root_certificate_der": self.chain.root.certificate_der,
                "production_url": http_server.url_for("/Production"),
                "sandbox_url": http_server.url_for("/Sandbox"),
            },
        }
        path = re.compile(r"/(Production|Sandbox)/inApps/v1/subscriptions/\d+")
        http_server.expect_request(path, "GET").respond_with_handler(self.handle_statuses)

    def set_subscription(self, status=1, grace_period_end=None, **transaction_fields):
        """Set the store's state, and return the signed transaction."""
        transaction = build_transaction(**transaction_fields)
        renewal = {"signedDate": transaction["signedDate"]}
        if grace_period_end:
            renewal["gracePeriodExpiresDate"] = to_milliseconds(grace_period_end)
        item = {
            "originalTransactionId": transaction["originalTransactionId"],
            "status": status,
            "signedTransactionInfo": self.chain.sign_payload(transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal),
        }
        self.items_by_environment[transaction["environment"]][item["originalTransactionId"]] = item
        return item["signedTransactionInfo"]

    def is_authorized(self, request):
        token = request.authorization.token
        claims = jwt.decode(
            token,
            jwt.Key.load(self.api_key.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer-id",
            options={"require": ["iat", "exp"]},
        )
        key_id = jwt.get_unverified_header(token)["kid"]
        return (key_id, claims["bid"]) == ("key-id", "app.castquill")

    def handle_statuses(self, request):
        self.is_responsive.wait()
        if self.failure_status:
            return Response(status=self.failure_status)
        if not self.is_authorized(request):
            return Response(status=401)
        _, environment, *_, transaction_id = request.path.split("/")
        items = self.items_by_environment[environment]
        if transaction_id not in items:
            return Response(status=404)
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": list(items.values())}
        return Response(json.dumps({"environment": environment, "data": [group]}))
