from typing import Annotated

from fastapi import APIRouter, Query

from shiftbell.checklists.run_schemas import ChecklistHistoryRange
from shiftbell.core.downloads import CsvResponse, PdfResponse, build_file_name
from shiftbell.reports.inspection.csv_file import render_csv
from shiftbell.reports.inspection.pdf_file import render_pdf
from shiftbell.reports.schemas import InspectionCsvQuery
from shiftbell.venues.access import ManagerContext

router = APIRouter()


@router.get("/reports/inspection.pdf", response_class=PdfResponse)
async def export_inspection_pdf(
    context: ManagerContext, query: Annotated[ChecklistHistoryRange, Query()]
) -> PdfResponse:
    content = await render_pdf(context, query)
    return PdfResponse(content, file_name=build_file_name("inspection-record", query, "pdf"))


@router.get("/reports/inspection.csv", response_class=CsvResponse)
async def export_inspection_csv(
    context: ManagerContext, query: Annotated[InspectionCsvQuery, Query()]
) -> CsvResponse:
    content = await render_csv(context, query)
    return CsvResponse(content, file_name=build_file_name("inspection-record", query, "csv"))
