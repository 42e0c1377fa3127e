from datetime import timedelta

from shiftbell.auth.magic_links import delete_expired_links
from shiftbell.auth.mail import send_pending_mail
from shiftbell.auth.throttle import delete_expired_counters
from shiftbell.core.periodic_tasks import PeriodicTask

TASKS = [
    PeriodicTask(send_pending_mail, timedelta(seconds=2)),
    PeriodicTask(delete_expired_links, timedelta(minutes=10)),
    PeriodicTask(delete_expired_counters, timedelta(minutes=10)),
]
