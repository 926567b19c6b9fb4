import json

from rest_framework.test import APIClient

from accounts.sessions import issue_token
from tests.support.factories import build_image

PORTRAIT_ID = "6f1c1c0e-3c55-4c0b-9a55-0d6a5a1f7b11"


class Device(APIClient):
    """A signed-in client that keeps its pull cursor, as the app does."""

    def __init__(self, account):
        super().__init__()
        self.account = account
        self.token = issue_token(account)
        self.since = None
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")

    def send_push(self, *records):
        body = json.dumps({"records": records})
        return self.post("/sync/push", body, content_type="application/json")

    def push_records(self, *records):
        response = self.send_push(*records)
        assert response.status_code == 200, response.content
        return response.json()["results"]

    def pull_page(self):
        response = self.get("/sync/pull", {"since": self.since} if self.since else {})
        assert response.status_code == 200, response.content
        self.since = response.json()["nextSince"]
        return response.json()

    def pull_records(self):
        records = []
        while True:
            page = self.pull_page()
            records += page["records"]
            if not page["hasMore"]:
                return records

    def upload_portrait(self, content=None, portrait_id=PORTRAIT_ID):
        body = build_image() if content is None else content
        return self.put(f"/portraits/{portrait_id}", body, content_type="application/octet-stream")

    def download_portrait(self, portrait_id=PORTRAIT_ID):
        return self.get(f"/portraits/{portrait_id}", HTTP_ACCEPT="image/*")

    def delete_portrait(self, portrait_id=PORTRAIT_ID):
        return self.delete(f"/portraits/{portrait_id}")
