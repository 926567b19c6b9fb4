import os

import pytest

from tests.support.processes import build_production_environment


@pytest.fixture
def environment(tmp_path, refusing_port):
    """Production variables, with a Redis that is down."""
    return build_production_environment(tmp_path, f"redis://127.0.0.1:{refusing_port}")


@pytest.fixture(scope="module")
def redis_environment(tmp_path_factory, django_db_setup):
    if not os.environ.get("REDIS_URL"):
        pytest.skip("REDIS_URL is not set.")
    return build_production_environment(tmp_path_factory.mktemp("redis"), os.environ["REDIS_URL"])
