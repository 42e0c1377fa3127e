"""From an uploaded file or pasted text to parsed rows. These functions block until done."""

from shiftbell.core.body_limit import MEGABYTE
from shiftbell.core.child_process import run_in_child_process
from shiftbell.inventory.importing.rows import ParsedTable, parse_table
from shiftbell.inventory.importing.tables import is_workbook, read_file, read_text

# Text can take 40 times its size to parse, and a workbook of any size can take 600 MB.
MAX_IN_PROCESS_BYTES = MEGABYTE


def parse_upload(content: bytes) -> ParsedTable:
    if is_workbook(content) or len(content) > MAX_IN_PROCESS_BYTES:
        return run_in_child_process(parse_file, content)
    return parse_file(content)


def parse_file(content: bytes) -> ParsedTable:
    return parse_table(read_file(content))


def parse_pasted_text(text: str) -> ParsedTable:
    return parse_table(read_text(text))
