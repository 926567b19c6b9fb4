import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tests.support.factories import build_record

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        socket = WebsocketCommunicator(application, "/sync/live")
        await socket.connect(TIMEOUT_SECONDS)
        sockets.append(socket)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def subscribe_device(open_socket):
    async def authenticate_socket(device):
        socket = await open_socket()
        await socket.send_json_to({"type": "authenticate", "token": device.token})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    return authenticate_socket


async def push_record(device):
    await database_sync_to_async(device.push_records)(build_record())


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_a_push_notifies_another_device(subscribe_device, phone, tablet):
    socket = await subscribe_device(tablet)

    await push_record(phone)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "changed"}


async def test_a_push_notifies_neither_its_device_nor_another_user(
    subscribe_device, phone, other_user_phone
):
    sockets = [await subscribe_device(device) for device in (phone, other_user_phone)]

    await push_record(phone)

    assert [await socket.receive_nothing() for socket in sockets] == [True, True]


async def test_a_repeated_push_notifies_nobody(subscribe_device, phone, tablet):
    await push_record(phone)
    socket = await subscribe_device(tablet)

    await push_record(phone)

    assert await socket.receive_nothing()


async def test_sign_out_closes_only_the_sockets_of_its_token(subscribe_device, phone, tablet):
    phone_socket, tablet_socket = await subscribe_device(phone), await subscribe_device(tablet)

    await database_sync_to_async(phone.post)("/auth/signout")

    assert await receive_close_code(phone_socket) == 4401
    assert await tablet_socket.receive_nothing()


async def test_account_deletion_closes_every_socket(subscribe_device, phone, tablet):
    socket = await subscribe_device(tablet)

    await database_sync_to_async(phone.delete)("/auth/account")

    assert await receive_close_code(socket) == 4401


async def test_a_revoked_token_closes_the_socket(open_socket, phone):
    await database_sync_to_async(phone.post)("/auth/signout")
    socket = await open_socket()

    await socket.send_json_to({"type": "authenticate", "token": phone.token})

    assert await receive_close_code(socket) == 4401


async def test_an_inactive_subscription_closes_the_socket(open_socket, free_user_phone):
    socket = await open_socket()

    await socket.send_json_to({"type": "authenticate", "token": free_user_phone.token})

    assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize(
    "text",
    ["{", "[]", '{"type": "authenticate", "token": 1}', "[" * 900, "[" * 5000],
    ids=["malformed", "array", "numeric token", "deep", "long"],
)
async def test_an_invalid_first_message_closes_the_socket(open_socket, text):
    socket = await open_socket()

    await socket.send_to(text)

    assert await receive_close_code(socket) == 4400


async def test_a_socket_that_never_authenticates_is_closed(open_socket, settings):
    settings.LIVE_AUTHENTICATION_TIMEOUT_SECONDS = 0.05

    assert await receive_close_code(await open_socket()) == 4408
