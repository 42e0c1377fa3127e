"""Reading the bracketed qualifier of a number column's heading, as in "Cost (per kg)"."""

import re
import unicodedata

from babel.numbers import is_currency

from shiftbell.inventory.importing.values import (
    BRACKETED_TEXT_PATTERN,
    CONTAINER_WORDS,
    CURRENCY_PATTERN,
    ONE_PATTERN,
    OTHER_MEASURE_WORDS,
    UNITS_BY_SPELLING,
    expand_plurals,
    is_multiple_of_unit,
)
from shiftbell.inventory.models import Unit

UNITS_BY_HEADING_WORD = UNITS_BY_SPELLING | dict.fromkeys(
    ("pack", "packs", "box", "boxes"), Unit.CASE
)
# "cup" would otherwise match the ISO 4217 code CUP.
UNSUPPORTED_UNIT_WORDS = OTHER_MEASURE_WORDS | expand_plurals("doz dozen cup")
UNIT_WORDS = UNITS_BY_HEADING_WORD.keys() | UNSUPPORTED_UNIT_WORDS
# Allowlists of the words that do not affect a number's unit.
NEUTRAL_WORDS = expand_plurals(
    "per in of or x uom qty quantity total no number min minimum current latest average avg "
    "approx optional required"
)
NEUTRAL_COST_WORDS = expand_plurals(
    "vat gst tax net gross ex exc excl excluding inc incl including plus before after with "
    "without euro dollar r kr fr zł kč"
)

TOKEN_PATTERN = re.compile(r"[\d.,]*\d|[^\W\d_]+")
AMOUNT_PATTERN = re.compile(r"([\d.,]*\d)\s*([a-z]+)")
PERCENTAGE_PATTERN = re.compile(r"[\d.,]+\s*%")


def extract_qualifier(heading: str) -> str:
    """Return the case-folded text in brackets, without currency signs or percentages."""
    text = unicodedata.normalize("NFKC", " ".join(BRACKETED_TEXT_PATTERN.findall(heading)))
    return PERCENTAGE_PATTERN.sub(" ", CURRENCY_PATTERN.sub(" ", text)).casefold()


def has_pack_size(qualifier: str) -> bool:
    """Return whether `qualifier` has an amount other than 1 of a unit, such as "100g"."""
    amounts = AMOUNT_PATTERN.findall(qualifier)
    has_container = not CONTAINER_WORDS.isdisjoint(TOKEN_PATTERN.findall(qualifier))
    unit_words = UNIT_WORDS if has_container else UNITS_BY_SPELLING
    return any(not ONE_PATTERN.fullmatch(count) and word in unit_words for count, word in amounts)


def find_heading_units(heading: str) -> set[Unit] | None:
    """Return None if `heading` suits any unit, as "Cost (each)" and "Stock (units)" do.

    Return an empty set if it suits none, as "Cost (per lb)" does.
    """
    # The "unit" of "Cost per unit (kg)" does not mean each.
    qualifier = extract_qualifier(heading)
    words = set(re.findall(r"[a-z]+", qualifier))
    units = {UNITS_BY_HEADING_WORD[word] for word in words if word in UNITS_BY_HEADING_WORD}
    has_container = bool(words & CONTAINER_WORDS)
    # "Cost (case of 12 units)" and "Cost (per 100g)" are for a pack, unlike "Cost (750ml bottle)".
    if has_pack_size(qualifier):
        is_pack = Unit.CASE in units or is_multiple_of_unit(qualifier, Unit.EACH)
        return {Unit.EACH if has_container and not is_pack else Unit.CASE}
    is_restricted = has_container or units - {Unit.EACH} or words & UNSUPPORTED_UNIT_WORDS
    return units if is_restricted else None


def find_unknown_token(heading: str, *, is_cost: bool) -> str | None:
    """Return the qualifier's first word or number that is not a unit, a pack size or neutral."""
    qualifier = extract_qualifier(heading)
    is_pack = has_pack_size(qualifier) or find_heading_units(heading) == {Unit.CASE}

    def is_known_token(token: str) -> bool:
        if token[-1].isdigit():
            return is_pack or bool(ONE_PATTERN.fullmatch(token))
        if token in UNIT_WORDS or token in NEUTRAL_WORDS:
            return True
        return is_cost and (token in NEUTRAL_COST_WORDS or is_currency(token.upper()))

    tokens: list[str] = TOKEN_PATTERN.findall(qualifier)
    return next((token for token in tokens if not is_known_token(token)), None)
