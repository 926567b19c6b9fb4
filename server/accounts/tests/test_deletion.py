import pytest
from django.apps import apps

from billing.models import Subscription
from tests.support.api import get_error
from tests.support.concurrency import run_concurrently
from tests.support.device import Device
from tests.support.factories import build_record, create_subscriber


def list_populated_models():
    return [
        model
        for model in apps.get_models()
        if model._meta.app_label not in ("auth", "contenttypes") and model.objects.exists()
    ]


def test_deletion_removes_every_row_and_file(phone, portrait_directory):
    phone.push_records(build_record(minute=1), build_record(minute=2, name="Concurrent"))
    phone.upload_portrait()

    assert phone.delete("/auth/account").status_code == 204

    assert list_populated_models() == [Subscription]
    assert Subscription.objects.get().account is None
    assert list(portrait_directory.iterdir()) == []


def test_deletion_signs_out_every_device(phone, tablet):
    phone.delete("/auth/account")

    assert get_error(tablet.get("/sync/pull")) == (401, "unauthenticated")


def test_deletion_leaves_other_accounts_intact(phone, other_user_phone):
    for device in (phone, other_user_phone):
        device.push_records(build_record())
        device.upload_portrait()

    phone.delete("/auth/account")

    assert len(other_user_phone.pull_records()) == 1
    assert other_user_phone.download_portrait().status_code == 200


@pytest.mark.django_db(transaction=True)
def test_writes_concurrent_with_deletion_leave_nothing(portrait_directory):
    account = create_subscriber()
    devices = [Device(account) for _ in range(6)]

    run_concurrently(
        [
            *[lambda device=device: device.send_push(build_record()) for device in devices[:3]],
            *[device.upload_portrait for device in devices[3:5]],
            lambda: devices[5].delete("/auth/account"),
        ]
    )

    assert list_populated_models() == [Subscription]
    assert list(portrait_directory.iterdir()) == []
