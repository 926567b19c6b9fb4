"""Verifies StoreKit 2 transactions with the App Store Server API."""

import time
from typing import Any

import jwt
from cryptography import x509

from billing.stores.apple_jws import decode_signed_payload, parse_milliseconds
from billing.stores.base import (
    APPLICATION_ID,
    PLAN_BY_PRODUCT_ID,
    InvalidReceiptError,
    StoreUnavailableError,
    StoreVerifier,
    SubscriptionStatus,
)
from billing.stores.transport import send_store_request

STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
API_TOKEN_LIFETIME_SECONDS = 300


class AppStoreVerifier(StoreVerifier):
    def __init__(
        self,
        issuer_id: str,
        key_id: str,
        private_key_pem: bytes,
        root_certificate_der: bytes,
        production_url: str = "https://api.storekit.apple.com",
        sandbox_url: str = "https://api.storekit-sandbox.apple.com",
    ) -> None:
        self.issuer_id = issuer_id
        self.key_id = key_id
        self.api_key = jwt.Key.load(private_key_pem, "ES256")
        self.root_certificate = x509.load_der_x509_certificate(root_certificate_der)
        self.production_url = production_url
        self.sandbox_url = sandbox_url

    def verify_receipt(self, receipt: str) -> SubscriptionStatus:
        # The signature proves the purchase, but says nothing of a later renewal or refund.
        transaction = self.decode_transaction(receipt)
        return self.fetch_status(
            transaction["originalTransactionId"], transaction["environment"] == "Sandbox"
        )

    def fetch_status(self, store_id: str, is_sandbox: bool) -> SubscriptionStatus:
        base_url = self.sandbox_url if is_sandbox else self.production_url
        response = send_store_request(
            "GET",
            f"{base_url}/inApps/v1/subscriptions/{store_id}",
            self.create_api_token(),
            # Apple also answers 404 for a transaction that has not propagated yet. The caller
            # holds Apple's signature for store_id, so no status refutes the purchase.
            invalid_statuses=(),
        )
        try:
            items_by_id = {
                item["originalTransactionId"]: item
                for group in response.json()["data"]
                for item in group["lastTransactions"]
            }
            return self.parse_status(items_by_id[store_id], is_sandbox)
        except (InvalidReceiptError, KeyError, TypeError, ValueError) as error:
            raise StoreUnavailableError(
                f"The status response is unusable: {type(error).__name__}."
            ) from error

    def decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = decode_signed_payload(signed_transaction, self.root_certificate)
        if transaction.get("bundleId") != APPLICATION_ID:
            raise InvalidReceiptError(f"bundleId is not {APPLICATION_ID}.")
        if transaction.get("productId") not in PLAN_BY_PRODUCT_ID:
            raise InvalidReceiptError("productId is not a Castquill subscription.")
        if transaction.get("environment") not in ("Production", "Sandbox"):
            raise InvalidReceiptError("environment is neither Production nor Sandbox.")
        return transaction

    def parse_status(self, item: dict[str, Any], is_sandbox: bool) -> SubscriptionStatus:
        transaction = self.decode_transaction(item["signedTransactionInfo"])
        expires_date = transaction["expiresDate"]
        if item["status"] == STATUS_GRACE_PERIOD:
            renewal = decode_signed_payload(item["signedRenewalInfo"], self.root_certificate)
            expires_date = renewal["gracePeriodExpiresDate"]
        is_revoked = transaction.get("revocationDate") is not None
        return SubscriptionStatus(
            store_id=item["originalTransactionId"],
            plan=PLAN_BY_PRODUCT_ID[transaction["productId"]],
            is_granted=item["status"] in (STATUS_ACTIVE, STATUS_GRACE_PERIOD) and not is_revoked,
            expires_at=parse_milliseconds(expires_date),
            is_sandbox=is_sandbox,
        )

    def create_api_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self.issuer_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": APPLICATION_ID,
        }
        return jwt.encode(claims, self.api_key, "ES256", headers={"kid": self.key_id})
