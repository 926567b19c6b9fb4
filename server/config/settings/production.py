"""The default settings. A missing variable raises ImproperlyConfigured; see .env.example."""

import json
import os
from pathlib import Path
from typing import Any

import environ
from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK
from config.settings.database import build_database_settings

MIN_SECRET_LENGTH = 50

env = environ.Env()


def read_secret(name: str) -> str:
    secret: str = env.str(name)
    if len(secret) < MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(f"{name} must have at least {MIN_SECRET_LENGTH} characters")
    return secret


def read_file(name: str) -> bytes:
    """Return the content of the file whose path is in the environment variable `name`."""
    return Path(env.str(name)).read_bytes()


SECRET_KEY = read_secret("SECRET_KEY")
ACCOUNT_HMAC_KEY = read_secret("ACCOUNT_HMAC_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
OPERATOR_NAME = env.str("OPERATOR_NAME")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("NUM_PROXIES")}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL"), env.int("DATABASE_POOL_SIZE", 10))
}

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# A request that enqueues a task must not wait for an unreachable broker.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", 587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", "")
# `env.str` reads a value that starts with "$" as the name of another variable.
EMAIL_HOST_PASSWORD = os.environ.get("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", True)
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

STORE_VERIFIERS = {
    "ios": {
        "BACKEND": "billing.stores.app_store.AppStoreVerifier",
        "OPTIONS": {
            "issuer_id": env.str("APP_STORE_ISSUER_ID"),
            "key_id": env.str("APP_STORE_KEY_ID"),
            "private_key_pem": read_file("APP_STORE_PRIVATE_KEY_FILE"),
            "root_certificate_der": read_file("APP_STORE_ROOT_CERTIFICATE_FILE"),
        },
    },
    "android": {
        "BACKEND": "billing.stores.google_play.GooglePlayVerifier",
        "OPTIONS": {"service_account_info": json.loads(read_file("GOOGLE_PLAY_KEY_FILE"))},
    },
}

STORAGES: dict[str, dict[str, Any]]
if env.str("S3_BUCKET", ""):
    STORAGES = {
        "portraits": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": env.str("S3_BUCKET"),
                "endpoint_url": env.str("S3_ENDPOINT_URL", None),
                "region_name": env.str("S3_REGION"),
                "access_key": env.str("S3_ACCESS_KEY_ID"),
                "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
                "client_config": Config(
                    connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 1}
                ),
            },
        }
    }
else:
    STORAGES = {
        "portraits": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": env.str("PORTRAIT_DIRECTORY")},
        }
    }
