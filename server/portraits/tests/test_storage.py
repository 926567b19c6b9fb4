"""The portrait endpoints, on the file system and on a local S3 server."""

import uuid

import pytest
from botocore.config import Config
from django.core.files.storage import storages
from moto.server import ThreadedMotoServer

from portraits.models import Portrait
from portraits.tasks import delete_detached_portraits
from tests.support.api import get_error
from tests.support.factories import build_image, get_future_time, subscribe_account


def build_s3_storages(port):
    options = {
        "bucket_name": f"portraits-{uuid.uuid4()}",
        "endpoint_url": f"http://127.0.0.1:{port}",
        "region_name": "us-east-1",
        "access_key": "test-access-key",
        "secret_key": "test-secret-key",
        "client_config": Config(retries={"total_max_attempts": 1}),
    }
    return {"portraits": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}}


def count_files():
    return len(storages["portraits"].listdir("")[1])


@pytest.fixture(scope="module")
def s3_port():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield server.get_host_and_port()[1]
    server.stop()


@pytest.fixture(params=["file system", "s3"], autouse=True)
def storage_backend(request, settings, portrait_directory):
    if request.param == "s3":
        settings.STORAGES = build_s3_storages(request.getfixturevalue("s3_port"))
        storages["portraits"].bucket.create()


def test_a_portrait_reaches_another_device(phone, tablet):
    assert phone.upload_portrait().status_code == 204

    response = tablet.download_portrait()

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_a_second_upload_replaces_the_file(phone):
    phone.upload_portrait(build_image(color="red"))
    first_content = phone.download_portrait().content

    phone.upload_portrait(build_image(color="blue"))

    assert phone.download_portrait().content != first_content
    assert count_files() == 1


def test_deletion_removes_the_file_and_is_idempotent(phone):
    phone.upload_portrait()

    assert [phone.delete_portrait().status_code for _ in range(2)] == [204, 204]
    assert get_error(phone.download_portrait()) == (404, "not_found")
    assert count_files() == 0


def test_account_deletion_removes_the_files(phone):
    phone.upload_portrait()

    phone.delete("/auth/account")

    assert count_files() == 0


def test_a_user_cannot_read_the_portrait_of_another(phone, other_user_phone):
    phone.upload_portrait()

    assert get_error(other_user_phone.download_portrait()) == (404, "not_found")


def test_a_user_cannot_overwrite_or_delete_the_portrait_of_another(phone, other_user_phone):
    phone.upload_portrait(build_image(color="red"))
    expected_content = phone.download_portrait().content

    other_user_phone.upload_portrait(build_image(color="blue"))
    other_user_phone.delete_portrait()

    assert phone.download_portrait().content == expected_content


def test_a_lapse_blocks_only_uploads(phone):
    phone.upload_portrait()
    subscribe_account(phone.account, day_count=-1)

    assert get_error(phone.upload_portrait()) == (403, "subscription_inactive")
    assert phone.download_portrait().status_code == 200
    assert phone.delete_portrait().status_code == 204


def test_a_full_account_rejects_new_portraits_and_accepts_replacements(phone):
    Portrait.objects.bulk_create(
        Portrait(account=phone.account, portrait_id=uuid.uuid4()) for _ in range(499)
    )
    phone.upload_portrait()

    response = phone.upload_portrait(portrait_id=uuid.uuid4())

    assert get_error(response) == (409, "portrait_limit_reached")
    assert phone.upload_portrait().status_code == 204
    assert count_files() == 1


def test_an_upload_during_an_outage_is_a_503_and_keeps_the_portrait(phone, settings, refusing_port):
    phone.upload_portrait()
    working_storages = settings.STORAGES
    settings.STORAGES = build_s3_storages(refusing_port)

    assert get_error(phone.upload_portrait()) == (503, "service_unavailable")

    settings.STORAGES = working_storages
    assert phone.download_portrait().status_code == 200


def test_the_cleanup_job_finishes_a_deletion_made_during_an_outage(
    phone, other_user_phone, settings, refusing_port, time_machine
):
    phone.upload_portrait()
    other_user_phone.upload_portrait()
    working_storages = settings.STORAGES
    settings.STORAGES = build_s3_storages(refusing_port)
    assert phone.delete("/auth/account").status_code == 204
    settings.STORAGES = working_storages
    time_machine.move_to(get_future_time(hours=2))

    delete_detached_portraits()

    assert count_files() == 1
    assert other_user_phone.download_portrait().status_code == 200
