"""When two spellings name the same item, storage area or supplier."""

import unicodedata
from collections.abc import Collection
from typing import Protocol
from uuid import UUID

from sqlalchemy import select

from shiftbell.inventory.models import Item
from shiftbell.venues.context import VenueContext

PLAIN_PUNCTUATION = str.maketrans("\u2018’“”–—", "''\"\"--")


class GroupNames(Protocol):
    @property
    def area(self) -> str | None: ...

    @property
    def supplier(self) -> str | None: ...


def get_name_key(name: str) -> str:
    """Ignore case, spacing and the punctuation that keyboards substitute automatically."""
    folded_name = unicodedata.normalize("NFKC", name).casefold().translate(PLAIN_PUNCTUATION)
    return " ".join(folded_name.split())


async def unify_spellings(
    context: VenueContext,
    entries: Collection[GroupNames],
    *,
    excluded_item_id: UUID | None = None,
) -> None:
    """Give the area and supplier of each of `entries` the spelling that is already in use.

    Items are grouped by these texts, so "walk-in" beside "Walk-in" would start a second group.
    """
    result = await context.session.execute(
        select(Item.area, Item.supplier)
        .where(Item.venue_id == context.venue.id, Item.id != excluded_item_id, ~Item.archived)
        .distinct()
    )
    rows = result.all()
    for field_name in ("area", "supplier"):
        spellings = [getattr(row, field_name) for row in rows]
        spellings_by_key = {get_name_key(spelling): spelling for spelling in spellings}
        for entry in entries:
            if text := getattr(entry, field_name):
                setattr(entry, field_name, spellings_by_key.setdefault(get_name_key(text), text))
