import secrets
from datetime import UTC, datetime, timedelta
from io import BytesIO

import factory
from django.utils import timezone
from PIL import Image

from accounts.models import Account
from billing.models import Plan, Platform, Subscription

BASE_TIME = datetime(2025, 3, 1, 19, tzinfo=UTC)


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    address_digest = factory.LazyFunction(secrets.token_hex)


class SubscriptionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Subscription

    account = factory.SubFactory(AccountFactory)
    platform = Platform.IOS
    store_id = factory.LazyFunction(secrets.token_hex)
    plan = Plan.YEARLY
    is_granted = True
    expires_at = factory.LazyFunction(lambda: get_future_time(days=365))
    last_verified_at = factory.LazyFunction(timezone.now)


def create_subscriber():
    return SubscriptionFactory().account


def get_future_time(**duration):
    return timezone.now().replace(microsecond=0) + timedelta(**duration)


def format_time(timestamp):
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_record(record_id="wizard", *, minute=0, base_minute=None, name="Wizard", **overrides):
    """Return a pushed record that was edited `minute` minutes after BASE_TIME."""

    def format_minute(offset):
        return None if offset is None else format_time(BASE_TIME + timedelta(minutes=offset))

    return {
        "kind": "character",
        "id": record_id,
        "updatedAt": format_minute(minute),
        "baseUpdatedAt": format_minute(base_minute),
        "deleted": False,
        "schemaVersion": 1,
        "data": {"name": name},
        **overrides,
    }


def build_image(image_format="PNG", size=(32, 32), color="red", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()
