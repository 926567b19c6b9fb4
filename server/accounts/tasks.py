from celery import shared_task
from django.utils import timezone

from accounts.models import DeviceSession, RateLimitWindow, SignInCode
from accounts.sessions import SESSION_IDLE_LIFETIME


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    RateLimitWindow.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(last_used_at__lte=now - SESSION_IDLE_LIFETIME).delete()
