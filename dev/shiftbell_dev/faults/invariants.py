"""What must hold after the faults. Each check returns whether it does, and the figures."""

from collections import Counter
from collections.abc import Awaitable, Callable
from http import HTTPStatus

from shiftbell.core.database import create_engine, open_transaction
from shiftbell.core.events import Topic, publish_event
from shiftbell_dev.faults.device import Device
from shiftbell_dev.faults.installation import Installation
from shiftbell_dev.faults.processes import wait_until
from shiftbell_dev.faults.scenario import list_mail_recipients

SOCKET_TIMEOUT_SECONDS = 30
DELIVERY_TIMEOUT_SECONDS = 120

Result = tuple[bool, str]


async def check_writes(installation: Installation, devices: list[Device]) -> Result:
    stored_ids = installation.fetch_values(
        f"""
        SELECT id FROM punches WHERE at >= '{installation.start_time}'
        UNION ALL SELECT id FROM stock_movements WHERE at >= '{installation.start_time}'
        """
    )
    acknowledged_ids = [write_id for device in devices for write_id in device.acknowledged_ids]
    return (
        sorted(stored_ids) == sorted(acknowledged_ids),
        f"Each write exists once: {len(acknowledged_ids)} acknowledged, {len(stored_ids)} stored",
    )


async def check_replies(installation: Installation, devices: list[Device]) -> Result:
    counts: Counter[int | None] = sum((device.reply_counts for device in devices), Counter())
    unanswered_count = counts.pop(None, 0)
    error_statuses = {status for status in counts if status and status >= HTTPStatus.BAD_REQUEST}
    return (
        error_statuses <= {HTTPStatus.SERVICE_UNAVAILABLE},
        f"The only error status is 503: {dict(counts)}, {unanswered_count} unanswered",
    )


async def check_stock(installation: Installation, devices: list[Device]) -> Result:
    item_ids = installation.fetch_values(
        """
        SELECT id FROM items
        WHERE on_hand <> (SELECT sum(qty) FROM stock_movements WHERE item_id = items.id)
        """
    )
    return not item_ids, f"On hand equals the sum of movements: {len(item_ids)} items differ"


async def check_work_sessions(installation: Installation, devices: list[Device]) -> Result:
    member_ids = installation.fetch_values(
        f"""
        SELECT member_id FROM work_sessions
        WHERE clock_out_at >= '{installation.start_time}' AND cardinality(punch_ids) = 4
        """
    )
    return (
        len(member_ids) == len(set(member_ids)) == len(devices),
        f"Each member has one complete work session: {len(member_ids)} of {len(devices)}",
    )


async def check_sockets(installation: Installation, devices: list[Device]) -> Result:
    def count_sockets(topic: str) -> int:
        return sum(topic in device.socket_topics for device in devices)

    await wait_until(
        lambda: count_sockets("ready") == len(devices), timeout_seconds=SOCKET_TIMEOUT_SECONDS
    )
    for device in devices:
        device.socket_topics.discard(Topic.SOPS)
    engine = create_engine(installation.dataset.settings)
    async with open_transaction(engine) as session:
        publish_event(session, installation.dataset.venue_id, Topic.SOPS)
    await engine.dispose()
    is_received = await wait_until(
        lambda: count_sockets(Topic.SOPS) == len(devices), timeout_seconds=SOCKET_TIMEOUT_SECONDS
    )
    return is_received, f"A new event reaches {count_sockets(Topic.SOPS)} of {len(devices)} sockets"


async def check_deliveries(installation: Installation, devices: list[Device]) -> Result:
    await wait_until(
        lambda: not installation.fetch_values("SELECT id FROM outbox_messages LIMIT 1"),
        timeout_seconds=DELIVERY_TIMEOUT_SECONDS,
    )
    stand_ins = installation.stand_ins
    notification_ids = installation.fetch_values("SELECT id FROM notifications WHERE kind = 'post'")
    expected = {*notification_ids, *list_mail_recipients(installation)}
    delivery_counts = Counter(
        [message["data"]["notificationId"] for message in stand_ins.push.messages]
        + [mail.recipient for mail in stand_ins.mails]
    )
    repeated_count = sum(count > 1 for count in delivery_counts.values())
    missing_count = len(expected - delivery_counts.keys())
    return (
        bool(notification_ids) and missing_count == 0,
        f"Each push and mail is sent: {len(expected)} due, {missing_count} missing, "
        f"{repeated_count} repeated",
    )


async def check_logs(installation: Installation, devices: list[Device]) -> Result:
    dataset = installation.dataset
    private_values = [
        dataset.settings.secret_key,
        dataset.settings.database_url,
        *dataset.tokens,
        *installation.fetch_values("SELECT email FROM users"),
        *installation.fetch_values("SELECT display_name FROM users"),
        *installation.fetch_values("SELECT token FROM push_tokens"),
    ]
    processes = (installation.api, installation.celery_worker, installation.celery_beat)
    log_text = "".join(process.log_path.read_text() for process in processes)
    leak_count = sum(value in log_text for value in private_values)
    return leak_count == 0, f"The logs hold no secret, name or address: {leak_count} found"


CHECKS: list[Callable[[Installation, list[Device]], Awaitable[Result]]] = [
    check_writes,
    check_replies,
    check_stock,
    check_work_sessions,
    check_sockets,
    check_deliveries,
    check_logs,
]
