import os

from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings

SECRET_KEY = "test-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz"
ACCOUNT_HMAC_KEY = "test-account-key-0123456789-abcdefghijklmnopqrstuvwxyz"
ALLOWED_HOSTS = ["localhost"]
OPERATOR_NAME = "Test Operator"
SUPPORT_EMAIL = "support@example.com"
DEFAULT_FROM_EMAIL = "Castquill <sign-in@example.com>"

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgres:///castquill"
DATABASES = {"default": build_database_settings(DATABASE_URL)}
# Concurrency tests queue more threads than the pool has connections, on machines of any speed.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 60

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

# Fixtures point these at a temporary directory and at the mock stores.
STORAGES = {}
STORE_VERIFIERS = {}
