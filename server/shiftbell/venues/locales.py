"""The time zones and currencies that a venue can use. The app's runtime cannot list them."""

from functools import cache
from importlib.resources import files
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator, StringConstraints

from shiftbell.core.schemas import ApiModel

ENGLISH = Locale("en")


class TimeZoneRead(ApiModel):
    name: str
    country: str
    # The country's currency, as a default for a new venue.
    currency: str | None


class CurrencyRead(ApiModel):
    code: str
    name: str


@cache
def load_zone_countries() -> dict[str, str]:
    """Return the ISO 3166 country code of each current IANA zone name."""
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {zone_name: country_code for country_code, _, zone_name, *_ in rows}


@cache
def load_zone_names() -> frozenset[str]:
    """Return every IANA name, including the former names that some devices still report."""
    return frozenset(available_timezones() - {"localtime", "Factory"})


@cache
def list_time_zones() -> list[TimeZoneRead]:
    return [
        TimeZoneRead(
            name=zone_name,
            country=ENGLISH.territories.get(country_code, country_code),
            currency=next(iter(get_territory_currencies(country_code)), None),
        )
        for zone_name, country_code in sorted(load_zone_countries().items())
    ]


@cache
def list_currencies() -> list[CurrencyRead]:
    countries = set(load_zone_countries().values())
    codes = {code for country in countries for code in get_territory_currencies(country)}
    return [
        CurrencyRead(code=code, name=ENGLISH.currencies.get(code, code)) for code in sorted(codes)
    ]


def validate_time_zone(name: str) -> str:
    if name not in load_zone_names():
        raise ValueError("Choose a time zone from the list.")
    return name


def validate_currency(code: str) -> str:
    if all(currency.code != code for currency in list_currencies()):
        raise ValueError("Choose a currency from the list.")
    return code


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True), AfterValidator(validate_currency)
]
