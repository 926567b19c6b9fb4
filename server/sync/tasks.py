from celery import shared_task
from django.utils import timezone

from sync.limits import CONFLICT_RETENTION
from sync.models import Conflict


@shared_task
def delete_expired_conflicts() -> None:
    Conflict.objects.filter(changed_at__lte=timezone.now() - CONFLICT_RETENTION).delete()
