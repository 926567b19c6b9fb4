import re

from django.core import mail

ADDRESS = "player@example.com"


def get_error(response):
    return response.status_code, response.json()["code"]


def request_code(client, address=ADDRESS, **request_options):
    return client.post("/auth/request-code", {"email": address}, format="json", **request_options)


def read_last_code():
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def make_incorrect_code():
    return f"{(int(read_last_code()) + 1) % 1_000_000:06}"


def verify_code(client, code, address=ADDRESS):
    return client.post("/auth/verify", {"email": address, "code": code}, format="json")


def sign_in(client, address=ADDRESS):
    request_code(client, address)
    return verify_code(client, read_last_code(), address).json()


def verify_receipt(client, platform, receipt):
    return client.post("/billing/verify", {"platform": platform, "receipt": receipt}, format="json")


def get_plan(client):
    """Return the account's plan, after checking that access to sync agrees with it."""
    plan = client.get("/billing/entitlement").json()["plan"]
    assert client.get("/sync/pull").status_code == (403 if plan == "none" else 200)
    return plan
