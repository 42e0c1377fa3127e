from datetime import timedelta

from shiftbell.core.periodic_tasks import PeriodicTask
from shiftbell.notifications.push_receipts import check_push_receipts
from shiftbell.notifications.push_sending import send_pending_pushes
from shiftbell.notifications.service import delete_expired_notifications

TASKS = [
    PeriodicTask(send_pending_pushes, timedelta(seconds=3)),
    PeriodicTask(check_push_receipts, timedelta(minutes=1)),
    PeriodicTask(delete_expired_notifications, timedelta(hours=1)),
]
