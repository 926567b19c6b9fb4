import pytest

from tests.support.factories import build_record


@pytest.fixture(params=["refusing_port", "unresponsive_port"], autouse=True)
def unavailable_redis(request, settings):
    port = request.getfixturevalue(request.param)
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{port}"]},
        }
    }


def test_push_and_pull_succeed(phone, tablet, caplog):
    phone.push_records(build_record())

    assert len(tablet.pull_records()) == 1
    assert "Publishing records.changed failed" in caplog.text


def test_sign_out_still_revokes_the_token(phone):
    assert phone.post("/auth/signout").status_code == 204
    assert phone.get("/sync/pull").status_code == 401
