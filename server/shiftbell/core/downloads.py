"""Responses that a client saves as a file. The media type also appears in the OpenAPI file."""

from collections.abc import Iterator

from fastapi import Response, status
from fastapi.responses import StreamingResponse

from shiftbell.core.schemas import DateRange


def build_attachment_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


def build_file_name(prefix: str, date_range: DateRange, extension: str) -> str:
    return f"{prefix}-{date_range.start_date}-to-{date_range.end_date}.{extension}"


class DownloadResponse(Response):
    # FastAPI reads a route's default status code from this signature.
    def __init__(
        self, content: bytes, *, file_name: str, status_code: int = status.HTTP_200_OK
    ) -> None:
        super().__init__(content, status_code, build_attachment_headers(file_name))


class CsvResponse(DownloadResponse):
    media_type = "text/csv"


class PdfResponse(DownloadResponse):
    media_type = "application/pdf"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"

    def __init__(
        self, content: Iterator[bytes], *, file_name: str, status_code: int = status.HTTP_200_OK
    ) -> None:
        super().__init__(content, status_code, build_attachment_headers(file_name))
