from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile, status

from shiftbell.approvals.responses import describe_pending_response, set_pending_status_code
from shiftbell.core.csv_export import CsvFormat
from shiftbell.core.downloads import CsvResponse
from shiftbell.core.pagination import Page
from shiftbell.core.queued_writes import QueuedWrite
from shiftbell.inventory import (
    catalogue,
    count_queries,
    counts,
    deliveries,
    export,
    movements,
    queries,
    reversals,
)
from shiftbell.inventory.access import StockContext
from shiftbell.inventory.importing import service as importing
from shiftbell.inventory.importing.parsing import parse_pasted_text, parse_upload
from shiftbell.inventory.importing.schemas import ImportResult, PastedRows
from shiftbell.inventory.schemas import (
    CountCreate,
    CountRead,
    CountSummary,
    DeliveryCreate,
    ItemCreate,
    ItemDetail,
    ItemRead,
    ItemUpdate,
    MovementCreate,
    MovementEntry,
    MovementRead,
)
from shiftbell.venues.access import ManagerContext, StaffContext

router = APIRouter(tags=["inventory"])

DryRun = Annotated[bool, Query(alias="dryRun")]


@router.post(
    "/movements",
    status_code=status.HTTP_201_CREATED,
    responses=describe_pending_response(MovementRead),
)
async def create_movement(
    context: StaffContext, body: MovementCreate, response: Response
) -> MovementRead:
    movement = await movements.create_movement(context, body)
    set_pending_status_code(response, movement.review_status)
    return movement


@router.post("/movements/{movement_id}/reversal", status_code=status.HTTP_201_CREATED)
async def reverse_movement(
    context: StaffContext, movement_id: UUID, body: QueuedWrite
) -> MovementRead:
    return await reversals.reverse_movement(context, movement_id, body)


@router.get("/items")
async def list_items(context: StaffContext, archived: bool = False) -> list[ItemRead]:
    return await queries.list_items(context, archived=archived)


@router.post("/items", status_code=status.HTTP_201_CREATED)
async def create_item(context: ManagerContext, body: ItemCreate) -> ItemRead:
    return queries.build_item_read(await catalogue.create_item(context, body))


@router.post("/items/import")
async def import_items(
    context: ManagerContext, file: UploadFile, dry_run: DryRun = False
) -> ImportResult:
    parse_source = partial(parse_upload, await file.read())
    return await importing.import_items(context, parse_source, dry_run=dry_run)


@router.post("/items/import/pasted")
async def import_pasted_items(
    context: ManagerContext, body: PastedRows, dry_run: DryRun = False
) -> ImportResult:
    parse_source = partial(parse_pasted_text, body.text)
    return await importing.import_items(context, parse_source, dry_run=dry_run)


@router.get("/items/export", response_class=CsvResponse)
async def export_items(
    context: ManagerContext,
    csv_format: Annotated[CsvFormat, Query(alias="csvFormat")] = CsvFormat.COMMA,
) -> CsvResponse:
    return CsvResponse(await export.export_items(context, csv_format), file_name="items.csv")


@router.get("/items/{item_id}")
async def get_item(context: StaffContext, item_id: UUID) -> ItemDetail:
    return await queries.get_item_detail(context, item_id)


@router.patch("/items/{item_id}")
async def update_item(context: ManagerContext, item_id: UUID, body: ItemUpdate) -> ItemRead:
    return queries.build_item_read(await catalogue.update_item(context, item_id, body))


@router.get("/items/{item_id}/movements")
async def list_item_movements(
    context: StaffContext, item_id: UUID, cursor: str | None = None
) -> Page[MovementEntry]:
    return await queries.list_item_movements(context, item_id, cursor)


@router.post("/deliveries", status_code=status.HTTP_201_CREATED)
async def receive_delivery(context: StockContext, body: DeliveryCreate) -> list[MovementRead]:
    received_movements = await deliveries.receive_delivery(context, body)
    return [MovementRead.model_validate(movement) for movement in received_movements]


@router.post("/stock-counts", status_code=status.HTTP_201_CREATED)
async def create_stock_count(context: StaffContext, body: CountCreate) -> CountRead:
    await counts.create_count(context, body)
    return await count_queries.get_count(context, body.id)


@router.get("/stock-counts")
async def list_stock_counts(context: StockContext, cursor: str | None = None) -> Page[CountSummary]:
    return await count_queries.list_counts(context, cursor)


@router.get("/stock-counts/{count_id}")
async def get_stock_count(context: StockContext, count_id: UUID) -> CountRead:
    return await count_queries.get_count(context, count_id)
