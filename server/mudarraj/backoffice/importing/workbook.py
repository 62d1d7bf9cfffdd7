"""Writes the import template, and the current catalogue in the same layout."""

from collections.abc import Iterable, Iterator, Mapping
from decimal import Decimal
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.backoffice.importing.layout import COLUMNS, LEVELS
from mudarraj.backoffice.prices import NO_CURRENCY
from mudarraj.payments.money import format_amount

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
NUMERIC_COLUMNS = {"order", "price"}
TEXT_FORMAT = "@"

EXAMPLE_ROWS = [
    ("university", "UNI", None, "جامعة المثال", "Example University"),
    ("college", "UNI-MED", "UNI", "كلية الطب", "College of Medicine"),
    ("major", "UNI-MD", "UNI-MED", "الطب البشري", "General Medicine"),
    (
        *("course", "ANAT101", "UNI-MD", "علم التشريح", "Human Anatomy", None, 12.5, "JOD"),
        *("en", "no", "anatomy", "د. هدى منصور", "Dr. Huda Mansour"),
        *("تشريح الصدر والقلب.", "The thorax and the heart."),
    ),
    ("lecture", "ANAT101-01", "ANAT101", "جدار الصدر", "The thoracic wall", 1),
    ("lecture", "ANAT101-02", "ANAT101", "القلب", "The heart", 2),
]


def build_template() -> bytes:
    return build_workbook(EXAMPLE_ROWS)


def export_catalogue(session: Session) -> bytes:
    return build_workbook([row.get(name) for name in COLUMNS] for row in list_rows(session))


def list_rows(session: Session) -> Iterator[Mapping[str, object]]:
    codes: dict[str, str] = {}
    for kind, level in LEVELS.items():
        parent_codes, codes = codes, {}
        for entry in session.execute(select(level.model.__table__).order_by("code")).mappings():
            codes[entry["id"]] = entry["code"]
            row = {column: entry[name] or None for column, name in level.attributes.items()}
            if level.parent_kind:
                row["parent_code"] = parent_codes[entry[f"{level.parent_kind}_id"]]
            if kind == "course":
                row["published"] = "yes" if entry["published"] else "no"
                row["price"] = Decimal(format_amount(entry["price_minor"], entry["currency"]))
                row["currency"] = None if entry["currency"] == NO_CURRENCY else entry["currency"]
            yield row | {"type": kind, "code": entry["code"]}


def build_workbook(rows: Iterable[Iterable[object]]) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("catalogue")
    sheet.freeze_panes = "A2"
    for index, name in enumerate(COLUMNS, start=1):
        dimension = sheet.column_dimensions[get_column_letter(index)]
        dimension.width = 32 if name.endswith(("_ar", "_en")) else 14
        if name not in NUMERIC_COLUMNS:
            # Otherwise a typed code such as 007 or 1-2 becomes a number or a date.
            dimension.number_format = TEXT_FORMAT

    def build_cell(value: object) -> object:
        # openpyxl would store such text as a formula or an error.
        if not (isinstance(value, str) and value.startswith(("=", "#"))):
            return value
        cell = WriteOnlyCell(sheet, value)
        cell.data_type = "s"
        cell.number_format = TEXT_FORMAT
        return cell

    header = [WriteOnlyCell(sheet, name) for name in COLUMNS]
    for cell in header:
        cell.font = Font(bold=True)
    sheet.append(header)
    for row in rows:
        sheet.append([build_cell(value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
