import shutil

import pytest
from django.conf import settings

from tests.support.factories import build_record
from tests.support.processes import pull_record_ids, run_python, send_request, start_server

IMPORT_SETTINGS = ["-c", "import config.settings.production"]


@pytest.fixture
def release_directory(tmp_path):
    """A copy of the server without its development tooling."""
    excluded = shutil.ignore_patterns(".*", "benchmarks", "conftest.py", "dev", "media", "tests")
    return shutil.copytree(settings.BASE_DIR, tmp_path / "release", ignore=excluded)


def test_the_deployment_checks_pass(environment, release_directory):
    arguments = ["manage.py", "check", "--deploy", "--fail-level=WARNING"]

    result = run_python(arguments, environment, release_directory)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "ACCOUNT_HMAC_KEY", "NUM_PROXIES"])
def test_a_missing_variable_prevents_startup(environment, name):
    del environment[name]

    assert f"Set the {name} environment variable" in run_python(IMPORT_SETTINGS, environment).stderr


def test_a_short_secret_prevents_startup(environment):
    result = run_python(IMPORT_SETTINGS, {**environment, "ACCOUNT_HMAC_KEY": "short"})

    assert "ACCOUNT_HMAC_KEY must have at least 50 characters" in result.stderr


def test_an_smtp_password_may_start_with_a_dollar_sign(environment):
    environment |= {"EMAIL_HOST_PASSWORD": "$test-password"}
    script = "from config.settings import production; print(production.EMAIL_HOST_PASSWORD)"

    assert run_python(["-c", script], environment).stdout == "$test-password\n"


def test_s3_variables_select_the_s3_backend(environment, refusing_port):
    environment |= {
        "S3_BUCKET": "portraits",
        "S3_ENDPOINT_URL": f"http://127.0.0.1:{refusing_port}",
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "test-access-key",
        "S3_SECRET_ACCESS_KEY": "test-secret-key",
    }
    script = "from portraits.storage import storages; print(storages['portraits'].bucket_name)"

    assert run_python(["-c", script], environment).stdout == "portraits\n"


@pytest.mark.django_db(transaction=True)
def test_a_release_syncs_without_dev_and_without_redis(environment, release_directory, phone):
    with start_server(environment, release_directory) as port:
        send_request(port, phone.token, "POST", "/sync/push", json={"records": [build_record()]})

        assert pull_record_ids(port, phone.token) == ["wizard"]


def test_production_has_no_cors_middleware(environment):
    script = "from config.settings.production import MIDDLEWARE; print(MIDDLEWARE)"

    middleware = run_python(["-c", script], environment).stdout

    assert "SecurityMiddleware" in middleware
    assert "cors" not in middleware


def test_an_unreachable_broker_does_not_fail_the_caller(environment):
    script = "from billing.verification import enqueue_acknowledgement; enqueue_acknowledgement(1)"

    result = run_python(["manage.py", "shell", "-c", script], environment)

    assert "Enqueueing acknowledgement 1 failed" in result.stderr
    assert result.returncode == 0
