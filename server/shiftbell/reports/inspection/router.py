from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Query

from shiftbell.checklists.run_schemas import ChecklistHistoryRange
from shiftbell.core.downloads import CsvResponse, PdfResponse, build_file_name
from shiftbell.reports.inspection.csv_file import render_csv
from shiftbell.reports.inspection.pdf_file import render_pdf
from shiftbell.reports.inspection.record import load_inspection_record
from shiftbell.reports.schemas import InspectionCsvQuery
from shiftbell.venues.access import ManagerContext

router = APIRouter()


@router.get("/reports/inspection.pdf", response_class=PdfResponse)
async def export_inspection_pdf(
    context: ManagerContext, query: Annotated[ChecklistHistoryRange, Query()]
) -> PdfResponse:
    record = await load_inspection_record(context, query)
    content = await to_thread.run_sync(render_pdf, record)
    return PdfResponse(content, file_name=build_file_name("inspection-record", query, "pdf"))


@router.get("/reports/inspection.csv", response_class=CsvResponse)
async def export_inspection_csv(
    context: ManagerContext, query: Annotated[InspectionCsvQuery, Query()]
) -> CsvResponse:
    record = await load_inspection_record(context, query)
    content = await to_thread.run_sync(render_csv, record, query.csv_format)
    return CsvResponse(content, file_name=build_file_name("inspection-record", query, "csv"))
