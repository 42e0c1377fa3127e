"""Rounding of money, hours and quantities: always Decimal, always half up."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision

MILLISECOND = timedelta(milliseconds=1)
MILLISECONDS_PER_HOUR = Decimal(3_600_000)


def round_half_up(value: Decimal, decimal_places: int) -> Decimal:
    return value.quantize(Decimal(1).scaleb(-decimal_places), ROUND_HALF_UP)


@cache
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_money(amount: Decimal, currency: str) -> Decimal:
    """Round `amount` to the minor unit of the ISO 4217 code `currency`."""
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP)


def round_hours(duration: timedelta) -> Decimal:
    """Return `duration` in hours, to 2 decimal places."""
    return round_half_up((duration // MILLISECOND) / MILLISECONDS_PER_HOUR, 2)


def compute_labour_cost(hours: Decimal, hourly_rate: Decimal, currency: str) -> Decimal:
    """Price one shift or work session. `hours` is the result of `round_hours`."""
    return round_money(hours * hourly_rate, currency)
