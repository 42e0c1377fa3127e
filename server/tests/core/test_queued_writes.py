import pytest

from shiftbell.core.queued_writes import compute_effective_at, is_synced_late
from tests.helpers import parse_time


@pytest.mark.parametrize(
    ("sent_time", "expected_time"),
    [
        ("11:59:00", "09:00:00"),
        ("12:01:00", "09:00:00"),
        ("11:58:59", "09:01:01"),
        ("12:01:01", "08:58:59"),
    ],
)
def test_clock_error_is_corrected_only_above_60_seconds(sent_time, expected_time):
    effective_at = compute_effective_at(
        device_at=parse_time("09:00"), sent_at=parse_time(sent_time), at=parse_time("12:00")
    )

    assert effective_at == parse_time(expected_time)


@pytest.mark.parametrize(("receipt_time", "expected"), [("09:05:00", False), ("09:05:01", True)])
def test_write_is_synced_late_after_5_minutes(receipt_time, expected):
    assert is_synced_late(effective_at=parse_time("09:00"), at=parse_time(receipt_time)) is expected
