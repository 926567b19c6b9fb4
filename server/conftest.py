import socket

import pytest
from pytest_httpserver import HTTPServer
from rest_framework.test import APIClient

from billing.stores.base import get_verifier
from tests.support.device import Device
from tests.support.factories import AccountFactory, create_subscriber
from tests.support.mock_app_store import MockAppStore
from tests.support.mock_google_play import MockGooglePlay


@pytest.fixture(autouse=True)
def portrait_directory(settings, tmp_path):
    directory = tmp_path / "portraits"
    directory.mkdir()
    settings.STORAGES = {
        "portraits": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": directory},
        }
    }
    return directory


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def account(db):
    """An account with an active subscription."""
    return create_subscriber()


@pytest.fixture
def phone(account):
    return Device(account)


@pytest.fixture
def tablet(account):
    return Device(account)


@pytest.fixture
def other_user_phone(db):
    return Device(create_subscriber())


@pytest.fixture
def free_user_phone(db):
    return Device(AccountFactory())


@pytest.fixture
def refusing_port():
    """A loopback port that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield listening_socket.getsockname()[1]


@pytest.fixture(scope="session")
def store_http_server():
    with HTTPServer(host="127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def mock_stores(settings, store_http_server):
    """Point the real verifiers at mock stores on loopback."""
    store_http_server.clear()
    stores = {"ios": MockAppStore(store_http_server), "android": MockGooglePlay(store_http_server)}
    settings.STORE_VERIFIERS = {platform: store.backend for platform, store in stores.items()}
    get_verifier.cache_clear()
    yield stores
    for store in stores.values():
        store.is_responsive.set()


@pytest.fixture
def app_store(mock_stores):
    return mock_stores["ios"]


@pytest.fixture
def google_play(mock_stores):
    return mock_stores["android"]
