"""Development settings: PostgreSQL is real, and every other service is a stand-in."""

import os

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, RATE_LIMITS
from config.settings.database import build_database_settings

SECRET_KEY = "development-only-secret-key-that-protects-nothing"  # noqa: S105
ACCOUNT_HMAC_KEY = "development-only-account-key"
# A phone reaches this server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]
OPERATOR_NAME = "the Castquill development team"
SUPPORT_EMAIL = "support@castquill.example"

DATABASES = {
    "default": build_database_settings(os.environ.get("DATABASE_URL") or "postgres:///castquill")
}

# The app's browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

# Repeated browser test runs sign in from one client with the same few addresses.
RATE_LIMITS = {scope: (count * 100, window) for scope, (count, window) in RATE_LIMITS.items()}

EMAIL_BACKEND = "dev.mail.PlainConsoleBackend"
DEFAULT_FROM_EMAIL = "Castquill <sign-in@castquill.example>"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
STORE_VERIFIERS = {
    "ios": {"BACKEND": "dev.fake_store.FakeStoreVerifier"},
    "android": {"BACKEND": "dev.fake_store.FakeStoreVerifier"},
}
STORAGES = {
    "portraits": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": BASE_DIR / "media"},
    }
}
