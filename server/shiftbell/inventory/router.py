from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from shiftbell.core.csv_export import CsvFormat, CsvResponse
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
from shiftbell.inventory.importing.schemas import ImportResult, PastedRows
from shiftbell.inventory.importing.tables import read_file, read_text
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
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.ACCEPTED.value: {"model": MovementRead}},
)
async def create_movement(
    context: StaffContext, write: MovementCreate, response: Response
) -> MovementRead:
    movement = await movements.create_movement(context, write)
    if movement.review_status:
        response.status_code = HTTPStatus.ACCEPTED
    return movement


@router.post("/movements/{movement_id}/reversal", status_code=HTTPStatus.CREATED)
async def reverse_movement(
    context: StaffContext, movement_id: UUID, write: QueuedWrite
) -> MovementRead:
    return await reversals.reverse_movement(context, movement_id, write)


@router.get("/items")
async def list_items(context: StaffContext, archived: bool = False) -> list[ItemRead]:
    return await queries.list_items(context, archived=archived)


@router.post("/items", status_code=HTTPStatus.CREATED)
async def create_item(context: ManagerContext, values: ItemCreate) -> ItemRead:
    return ItemRead.model_validate(await catalogue.create_item(context, values))


@router.post("/items/import")
async def import_items(
    context: ManagerContext, file: UploadFile, dry_run: DryRun = False
) -> ImportResult:
    read_table = partial(read_file, await file.read())
    return await importing.import_items(context, read_table, dry_run=dry_run)


@router.post("/items/import/pasted")
async def import_pasted_items(
    context: ManagerContext, rows: PastedRows, dry_run: DryRun = False
) -> ImportResult:
    return await importing.import_items(context, partial(read_text, rows.text), dry_run=dry_run)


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
async def update_item(context: ManagerContext, item_id: UUID, changes: ItemUpdate) -> ItemRead:
    return ItemRead.model_validate(await catalogue.update_item(context, item_id, changes))


@router.get("/items/{item_id}/movements")
async def list_item_movements(
    context: StaffContext, item_id: UUID, cursor: str | None = None
) -> Page[MovementEntry]:
    return await queries.list_item_movements(context, item_id, cursor)


@router.post("/deliveries", status_code=HTTPStatus.CREATED)
async def receive_delivery(context: StockContext, delivery: DeliveryCreate) -> list[MovementRead]:
    received_movements = await deliveries.receive_delivery(context, delivery)
    return [MovementRead.model_validate(movement) for movement in received_movements]


@router.post("/stock-counts", status_code=HTTPStatus.CREATED)
async def create_stock_count(context: StaffContext, write: CountCreate) -> CountRead:
    await counts.create_count(context, write)
    return await count_queries.get_count(context, write.id)


@router.get("/stock-counts")
async def list_stock_counts(context: StockContext, cursor: str | None = None) -> Page[CountSummary]:
    return await count_queries.list_counts(context, cursor)


@router.get("/stock-counts/{count_id}")
async def get_stock_count(context: StockContext, count_id: UUID) -> CountRead:
    return await count_queries.get_count(context, count_id)
