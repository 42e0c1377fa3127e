from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.concurrency import run_in_threadpool

from shiftbell.checklists.run_schemas import ChecklistHistoryRange
from shiftbell.core.csv_export import CsvFormat, CsvResponse
from shiftbell.reports.inspection.csv_file import render_csv
from shiftbell.reports.inspection.pdf_file import render_pdf
from shiftbell.reports.inspection.record import load_inspection_record
from shiftbell.venues.access import ManagerContext

router = APIRouter()


class InspectionCsvQuery(ChecklistHistoryRange):
    csv_format: CsvFormat = CsvFormat.COMMA


class PdfResponse(Response):
    media_type = "application/pdf"


def build_file_name(query: ChecklistHistoryRange, extension: str) -> str:
    return f"inspection-record-{query.start_date}-to-{query.end_date}.{extension}"


@router.get("/reports/inspection.pdf", response_class=PdfResponse)
async def export_inspection_pdf(
    context: ManagerContext, query: Annotated[ChecklistHistoryRange, Query()]
) -> PdfResponse:
    record = await load_inspection_record(context, query)
    file_name = build_file_name(query, "pdf")
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return PdfResponse(await run_in_threadpool(render_pdf, record), headers=headers)


@router.get("/reports/inspection.csv", response_class=CsvResponse)
async def export_inspection_csv(
    context: ManagerContext, query: Annotated[InspectionCsvQuery, Query()]
) -> CsvResponse:
    record = await load_inspection_record(context, query)
    content = await run_in_threadpool(render_csv, record, query.csv_format)
    return CsvResponse(content, file_name=build_file_name(query, "csv"))
