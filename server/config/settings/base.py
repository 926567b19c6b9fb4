"""Settings that every environment shares. Secrets and backends belong to the importing module."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext

# Makes Django's generic classes subscriptable at run time, as the type annotations require.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "billing",
    "legal",
    "portraits",
    "sync",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

# The app abandons a request after 10 seconds, so a call to SMTP or a store must end sooner.
EXTERNAL_CALL_TIMEOUT_SECONDS = 7.0
EMAIL_TIMEOUT = 7
LIVE_AUTHENTICATION_TIMEOUT_SECONDS = 10.0

# Scope -> (request count, window).
RATE_LIMITS = {
    "code-per-address-hourly": (5, timedelta(hours=1)),
    "code-per-address-daily": (15, timedelta(days=1)),
    "code-per-client": (30, timedelta(hours=1)),
    "receipt-per-client": (120, timedelta(hours=1)),
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.LimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.FirstRendererNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    "NUM_PROXIES": 0,
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    # The DeviceSession row decides when a token lapses; the claim is only an upper bound.
    "ACCESS_TOKEN_LIFETIME": timedelta(days=3650),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Castquill API",
    "DESCRIPTION": "Accounts, sync, billing and portraits. Every error body is an `ApiError`.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "common.errors.ErrorCode",
        "HealthStatus": ["ok"],
        "Plan": "billing.models.Plan",
        "Platform": "billing.models.Platform",
        "PushStatus": "sync.merge.PushStatus",
        "RecordKind": "sync.models.RecordKind",
    },
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval}
    for task, interval in {
        "accounts.tasks.delete_expired_credentials": timedelta(hours=1),
        "billing.tasks.enqueue_due_rechecks": timedelta(minutes=5),
        "billing.tasks.enqueue_pending_acknowledgements": timedelta(hours=1),
        "portraits.tasks.delete_detached_portraits": timedelta(hours=1),
        "sync.tasks.delete_expired_conflicts": timedelta(hours=1),
    }.items()
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
