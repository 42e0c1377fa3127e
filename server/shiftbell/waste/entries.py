"""The waste entries behind the totals."""

from collections.abc import Iterator
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select

from shiftbell.core.csv_export import CsvValue, encode_csv
from shiftbell.core.formatting import format_time
from shiftbell.core.local_time import get_local_date
from shiftbell.core.pagination import Page
from shiftbell.inventory.models import Item, StockMovement
from shiftbell.inventory.queries import fetch_movement_page
from shiftbell.inventory.schemas import MovementEntry
from shiftbell.venues.context import VenueContext
from shiftbell.waste.report import build_range_filter, build_waste_filter
from shiftbell.waste.schemas import WasteEntryQuery, WasteExportQuery

RECENT_ENTRY_COUNT = 100
RECENT_ITEM_COUNT = 8
CSV_HEADER = ("Date", "Time", "Item", "Quantity", "Unit", "Cost per unit", "Cost", "Reason", "Note")


async def list_recent_item_ids(context: VenueContext) -> list[UUID]:
    item_ids = await context.session.scalars(
        select(StockMovement.item_id)
        .where(build_waste_filter(context))
        .order_by(StockMovement.effective_at.desc())
        .limit(RECENT_ENTRY_COUNT)
    )
    return list(dict.fromkeys(item_ids))[:RECENT_ITEM_COUNT]


async def list_entries(context: VenueContext, query: WasteEntryQuery) -> Page[MovementEntry]:
    statement = select(StockMovement).where(
        build_range_filter(context, query.start_date, query.end_date)
    )
    if query.reason:
        statement = statement.where(StockMovement.reason == query.reason)
    if query.item_id:
        item = await context.get_record(Item, query.item_id)
        statement = statement.where(StockMovement.item_id == item.id)
    return await fetch_movement_page(context, statement, query.cursor)


async def export_entries(context: VenueContext, query: WasteExportQuery) -> bytes:
    entries = await context.session.execute(
        select(
            StockMovement.effective_at,
            Item.name,
            StockMovement.qty,
            Item.unit,
            StockMovement.cost_at_time,
            StockMovement.cost,
            StockMovement.reason,
            StockMovement.note,
        )
        .join(Item)
        .where(build_range_filter(context, query.start_date, query.end_date))
        .order_by(StockMovement.effective_at)
    )

    def iterate_rows() -> Iterator[tuple[CsvValue, ...]]:
        for entry in entries:
            yield (
                get_local_date(entry.effective_at, context.venue.zone),
                format_time(entry.effective_at, context.venue.zone),
                entry.name,
                -entry.qty.normalize(),
                entry.unit,
                entry.cost_at_time.normalize(),
                entry.cost,
                entry.reason.capitalize(),
                entry.note,
            )

    return await to_thread.run_sync(encode_csv, CSV_HEADER, iterate_rows(), query.csv_format)
