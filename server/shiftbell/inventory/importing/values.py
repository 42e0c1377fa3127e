"""Reading numbers and units as people type them in spreadsheets."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from babel.numbers import is_currency

from shiftbell.inventory.models import Unit


def expand_plurals(spellings: str) -> set[str]:
    return {word + plural_suffix for word in spellings.split() for plural_suffix in ("", "s")}


# Each of these is one item, unlike a box or a pack.
CONTAINER_SPELLINGS = "bottle btl can tin jar keg"
UNIT_SPELLINGS = {
    Unit.KG: "kg kilo kilogram kilogramme",
    Unit.G: "g gr gm gram gramme",
    Unit.L: "l lt ltr litre liter",
    Unit.ML: "ml millilitre milliliter",
    Unit.EACH: f"each ea unit pc pce piece item {CONTAINER_SPELLINGS}",
    Unit.CASE: "case cs cse",
}
UNITS_BY_SPELLING = {
    spelling: unit
    for unit, spellings in UNIT_SPELLINGS.items()
    for spelling in expand_plurals(spellings)
}

MEASURED_UNITS = (Unit.KG, Unit.G, Unit.L, Unit.ML)
OTHER_MEASURE_WORDS = expand_plurals("cl oz ounce fl lb pt pint gal gallon")
CONTAINER_WORDS = expand_plurals(CONTAINER_SPELLINGS)
# After a number, these give one item's size and not a count of items.
SIZE_WORDS = (
    OTHER_MEASURE_WORDS
    | expand_plurals('mm cm m inch " %')
    | {spelling for spelling, unit in UNITS_BY_SPELLING.items() if unit in MEASURED_UNITS}
)
MINOR_CURRENCY_SUFFIXES = ("p", "c")
BLANK_MARKERS = {"", "-", "–", "—", "n/a"}

BRACKETED_TEXT_PATTERN = re.compile(r"\([^()]*\)|\[[^\[\]]*]")
CURRENCY_SIGN_PATTERN = re.compile(r"[$£¥\u20a0-\u20c0]")
CURRENCY_PATTERN = re.compile(
    rf"\b[A-Z]{{1,3}}\$|{CURRENCY_SIGN_PATTERN.pattern}|^(?:R|kr|Fr)(?![A-Za-z])\.?"
    r"|(?<=[\d\s])(?:kr\.?|zł|Kč)$"
)
CURRENCY_CODE_PATTERN = re.compile(r"^[A-Z]{3}(?![A-Za-z])\.?|(?<=[\d\s])(?!KGS)[A-Z]{3}$")
UNIT_SUFFIX_PATTERN = re.compile(r"(?:/|\bper\b)?\s*([A-Za-z]+)\.?$")
GROUPING_PATTERN = re.compile(r"(?<=\d)[\s'’](?=\d{3}(?!\d))")
# A number in a pack size, and the word that follows it up to a multiplication "x".
PACK_AMOUNT_PATTERN = re.compile(r'([\d.,]*\d)\s*(["%]|[a-wyz]*)')
ONE_PATTERN = re.compile(r"1([.,]0{1,2})?")
NUMBER_PATTERNS = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?([eE][+-]?\d{1,2})?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?([eE][+-]?\d{1,2})?"),
}
MAX_NUMBER_LENGTH = 40


class CellError(ValueError):
    """A cell cannot be read. The message completes a sentence that starts with its value."""


class UnitMismatchError(CellError):
    """A number is followed by a unit other than the row's."""


def parse_unit(text: str) -> Unit:
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    unit = UNITS_BY_SPELLING.get(re.sub(r"[\W_]", "", BRACKETED_TEXT_PATTERN.sub("", folded_text)))
    if unit is None:
        raise CellError("isn't a unit we know. Use kg, g, L, ml, each or case.")
    if unit in MEASURED_UNITS and re.search(r"\d", folded_text):
        raise CellError("includes a pack size. Use each or case for a whole pack.")
    return unit


def find_suffix_unit(text: str) -> Unit | None:
    _, unit_text = split_number(text)
    return UNITS_BY_SPELLING.get(unit_text.casefold()) if unit_text else None


def is_number(text: str) -> bool:
    """A known unit may follow the number, so "5 kg" is one and "2 left" is not."""
    number_text, unit_text = split_number(text)
    return bool(list_interpretations(number_text) and (not unit_text or find_suffix_unit(text)))


def is_multiple_of_unit(pack_size: str, unit: Unit) -> bool:
    """Return whether a pack such as "16kg" or "24 x 330ml" can hold other than one `unit`."""
    text = pack_size.casefold()
    amounts = PACK_AMOUNT_PATTERN.findall(text)
    multiple_words = [word for number, word in amounts if not ONE_PATTERN.fullmatch(number)]
    words = set(re.findall(r"[a-wyz]+", text))
    has_case = any(UNITS_BY_SPELLING.get(word) is Unit.CASE for word in words)
    if unit is Unit.EACH:
        return any(word not in SIZE_WORDS for word in multiple_words) or "doz" in text or has_case
    if unit in MEASURED_UNITS:
        measures = words & SIZE_WORDS
        if not measures and (has_case or words & CONTAINER_WORDS):
            return True
        has_other_measure = any(UNITS_BY_SPELLING.get(word) is not unit for word in measures)
        return has_other_measure or bool(multiple_words)
    return False


def strip_currency(text: str) -> str:
    """Three capitals are a currency only if they are an ISO 4217 code, unlike "LBS" or "DOZ"."""
    return CURRENCY_CODE_PATTERN.sub(
        lambda match: "" if is_currency(match[0].rstrip(".")) else match[0],
        CURRENCY_PATTERN.sub("", text),
    )


def split_number(text: str) -> tuple[str, str | None]:
    """Return the number in `text` without currency or spaces, and the unit written after it."""
    plain_text = unicodedata.normalize("NFKC", text[:MAX_NUMBER_LENGTH]).replace("−", "-")
    number_text = strip_currency(plain_text).strip()
    unit_match = UNIT_SUFFIX_PATTERN.search(number_text)
    if unit_match:
        number_text = number_text[: unit_match.start()].strip()
    return GROUPING_PATTERN.sub("", number_text), unit_match[1] if unit_match else None


def list_interpretations(number_text: str) -> dict[str, Decimal]:
    """Return the value of `number_text` under each decimal separator that makes it valid."""
    sign = -1 if number_text.startswith("-") else 1
    unsigned_text = number_text[1:].strip() if number_text.startswith(("-", "+")) else number_text
    if not re.match(r"[.,]?\d", unsigned_text):
        return {}
    interpretations = {}
    for decimal_separator, group_separator in ((".", ","), (",", ".")):
        if NUMBER_PATTERNS[decimal_separator].fullmatch(unsigned_text):
            plain_text = unsigned_text.replace(group_separator, "").replace(decimal_separator, ".")
            interpretations[decimal_separator] = sign * Decimal(plain_text)
    return interpretations


def find_decimal_separators(texts: Iterable[str]) -> set[str]:
    """Return the decimal separators of those `texts` that can be read in only one way."""
    all_interpretations = (list_interpretations(split_number(text)[0]) for text in texts)
    return {
        next(iter(interpretations))
        for interpretations in all_interpretations
        if len(interpretations) == 1
    }


def format_fraction(value: Decimal) -> str:
    """Format `value` with two or four decimals, since three can be read as a digit group."""
    rounded_text = f"{value:.2f}"
    return rounded_text if Decimal(rounded_text) == value else f"{value:f}0"


def parse_number(text: str, *, decimal_separator: str | None, unit: Unit | None) -> Decimal:
    """Read `text`. Only a value such as "1,250" depends on the file's `decimal_separator`."""
    number_text, unit_text = split_number(text)
    interpretations = list_interpretations(number_text)
    if not interpretations or len(text) > MAX_NUMBER_LENGTH:
        raise CellError("isn't a number.")
    if unit_text in MINOR_CURRENCY_SUFFIXES:
        raise CellError("looks like pence or cents. Write it as a decimal, such as 0.45.")
    if unit_text and (unit is None or find_suffix_unit(text) is not unit):
        raise UnitMismatchError("isn't in the item's unit. Enter just the number.")
    values = sorted(set(interpretations.values()))
    if len(values) == 1:
        return values[0]
    if decimal_separator is None:
        fraction, whole = sorted(values, key=abs)
        raise CellError(f"could mean two amounts. Write {format_fraction(fraction)} or {whole}.")
    return interpretations[decimal_separator]
