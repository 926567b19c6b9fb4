import secrets
from datetime import UTC, datetime, timedelta
from io import BytesIO

import factory
from django.utils import timezone
from PIL import Image

from accounts.models import Account
from billing.models import Plan, Platform
from billing.stores.base import SubscriptionStatus
from billing.subscriptions import save_status

BASE_TIME = datetime(2025, 3, 1, 19, tzinfo=UTC)


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    address_digest = factory.LazyFunction(secrets.token_hex)


def subscribe_account(account, day_count=365):
    """Record the account's yearly subscription as expiring in `day_count` days."""
    status = SubscriptionStatus(str(account.pk), Plan.YEARLY, True, get_future_time(days=day_count))
    save_status(Platform.IOS, status, timezone.now(), account.pk)


def create_subscriber(**account_fields):
    account = AccountFactory(**account_fields)
    subscribe_account(account)
    return account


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
