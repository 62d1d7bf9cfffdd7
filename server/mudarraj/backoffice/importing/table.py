"""Reads an XLSX or UTF-8 CSV file as numbered rows of cells, by column name."""

import csv
import re
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import BadZipFile, ZipFile

from python_calamine import CalamineError, CalamineWorkbook

from mudarraj.backoffice.importing.layout import COLUMNS
from mudarraj.backoffice.values import InvalidValueError, normalize_token

MAX_FILE_SIZE = 50 * 1024**2
MAX_UNCOMPRESSED_SIZE = 128 * 1024**2
MAX_ROW_COUNT = 199_999
MAX_HEADER_ROW = 50
MAX_HEADER_OFFSET = 20_000
CSV_DELIMITERS = ",;\t"
KEY_COLUMNS = {"type", "code"}
# A cell with content past column Z or past MAX_ROW_COUNT.
DISTANT_CELL_PATTERN = re.compile(rb' r="([A-Z]{2,}\d+|[A-Z](?:[2-9]\d{5}|\d{7,}))"[^>/]*>')

NumberedRow = tuple[int, Sequence[object]]


@dataclass(frozen=True)
class Table:
    header: list[str]
    rows: Iterator[NumberedRow]

    def list_ignored_columns(self) -> list[str]:
        return [name for name in self.header if name and name not in COLUMNS]


def read_table(content: bytes, file_name: str) -> Table:
    if len(content) > MAX_FILE_SIZE:
        raise InvalidValueError("file_too_large", limit=MAX_FILE_SIZE // 1024**2)
    if file_name.lower().endswith(".xlsx"):
        tables = list(filter(None, map(find_table, read_sheets(content))))
    elif file_name.lower().endswith((".csv", ".tsv", ".txt")):
        tables = list(filter(None, [find_table(read_csv_rows(decode_text(content)))]))
    else:
        raise InvalidValueError("file_type_unknown", value=file_name)
    if len(tables) != 1:
        raise InvalidValueError("several_sheets" if tables else "header_missing")
    return tables[0]


def find_table(rows: Iterable[Sequence[object]]) -> Table | None:
    """Skip titles and empty rows above the header."""
    numbered_rows = enumerate(rows, start=1)
    for _, cells in islice(numbered_rows, MAX_HEADER_ROW):
        header = [normalize_column_name(str(cell or "")) for cell in cells]
        if KEY_COLUMNS.issubset(header):
            for name in COLUMNS:
                if header.count(name) > 1:
                    raise InvalidValueError("column_repeated", value=name)
            return Table(header, numbered_rows)
    return None


def normalize_column_name(text: str) -> str:
    return re.sub(r"[\W_]+", "_", normalize_token(text).lower()).strip("_")


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidValueError("file_not_utf8") from None


def find_delimiter(text: str) -> str:
    """Return the delimiter that splits a line into the header's key columns."""
    for line in text[:MAX_HEADER_OFFSET].splitlines():
        for delimiter in CSV_DELIMITERS:
            if KEY_COLUMNS.issubset(map(normalize_column_name, line.split(delimiter))):
                return delimiter
    raise InvalidValueError("header_missing")


def read_csv_rows(text: str) -> Iterator[list[str]]:
    delimiter = find_delimiter(text)
    # The strict dialect refuses an unclosed quote, which otherwise swallows the following rows.
    stream = StringIO(text, newline="")
    row_count = 0
    try:
        for cells in csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            if row_count > MAX_ROW_COUNT:
                raise InvalidValueError("too_many_rows", limit=MAX_ROW_COUNT)
            yield cells
    except csv.Error:
        raise InvalidValueError("csv_malformed", row=row_count + 1) from None


def read_sheets(content: bytes) -> Iterator[Iterable[Sequence[object]]]:
    try:
        check_workbook_size(content)
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for name in workbook.sheet_names:
            yield workbook.get_sheet_by_name(name, load_merged_cells=False).to_python(
                skip_empty_area=False, preserve_errors=True, empty_as_none=True
            )
    except (BadZipFile, CalamineError, zlib.error):
        raise InvalidValueError("workbook_invalid") from None


def check_workbook_size(content: bytes) -> None:
    """Calamine allocates the rectangle around all cells, so one stray cell can cost gigabytes."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_SIZE:
            raise InvalidValueError("workbook_too_large", limit=MAX_UNCOMPRESSED_SIZE // 1024**2)
        for name in archive.namelist():
            if "worksheets/" in name and (match := DISTANT_CELL_PATTERN.search(archive.read(name))):
                raise InvalidValueError(
                    "cell_distant", value=match[1].decode(), limit=MAX_ROW_COUNT
                )
