from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from portraits.models import Portrait
from portraits.services import purge_portraits

# A younger detached row may belong to an upload in progress.
MIN_DETACHED_AGE = timedelta(hours=1)


@shared_task
def delete_detached_portraits() -> None:
    created_before = timezone.now() - MIN_DETACHED_AGE
    purge_portraits(Portrait.objects.filter(account=None, created_at__lte=created_before))
