"""Turns a table's cells into typed rows, without the database."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field

from python_calamine import CellError

from mudarraj.backoffice.importing.layout import COLUMNS, KINDS, LEVELS, PARSERS
from mudarraj.backoffice.prices import NO_CURRENCY, DecimalSeparator, parse_currency, parse_price
from mudarraj.backoffice.values import InvalidValueError, parse_choice, parse_code
from mudarraj.core.errors import DomainError

MAX_PROBLEM_COUNT = 100


@dataclass(frozen=True)
class Problem:
    row_number: int | None
    column: str | None
    error: DomainError


@dataclass
class Problems:
    """Counts every problem and keeps the first MAX_PROBLEM_COUNT."""

    items: list[Problem] = field(default_factory=list)
    count: int = 0

    def add(self, row_number: int | None, column: str | None, error: DomainError) -> None:
        self.count += 1
        if self.count <= MAX_PROBLEM_COUNT:
            self.items.append(Problem(row_number, column, error))

    @contextmanager
    def collect(self, row_number: int | None, column: str | None) -> Iterator[None]:
        try:
            yield
        except InvalidValueError as error:
            self.add(row_number, column, error)


@dataclass(slots=True)
class Row:
    number: int
    kind: str = ""
    code: str = ""
    parent_code: str = ""
    values: dict[str, object] = field(default_factory=dict)
    """Model attributes for the cells that are not empty."""
    is_valid: bool = True


def convert_cell(cell: object) -> str:
    if isinstance(cell, CellError):
        raise InvalidValueError("cell_error", value=cell.value)
    if isinstance(cell, float):
        # Whole numbers arrive as floats, and a spreadsheet keeps 15 significant digits.
        return f"{cell:.15g}"
    if not isinstance(cell, str | int):
        raise InvalidValueError("cell_date", value=cell)
    return str(cell)


@dataclass(frozen=True)
class RowParser:
    header: Sequence[str]
    separator: DecimalSeparator | None
    problems: Problems

    def parse_row(self, number: int, cells: Sequence[object]) -> Row | None:
        """Return None for a row that is empty or has no usable type and code."""
        previous_problem_count = self.problems.count
        named_cells = self._name_cells(number, cells)
        if not named_cells:
            return None
        row = Row(number)
        with self.problems.collect(number, "type"):
            text = convert_cell(pop_required(named_cells, "type"))
            row.kind = parse_choice(KINDS, "type_unknown", text)
        with self.problems.collect(number, "code"):
            row.code = parse_code(convert_cell(pop_required(named_cells, "code")))
        if not (row.kind and row.code):
            return None
        if row.kind == "course":
            self._parse_price(row, named_cells.pop("price", None), named_cells.pop("currency", ""))
        self._parse_values(row, named_cells)
        row.is_valid = self.problems.count == previous_problem_count
        return row

    def _name_cells(self, number: int, cells: Sequence[object]) -> dict[str, object]:
        named_cells: dict[str, object] = {}
        for index, cell in enumerate(cells):
            if cell is None or not str(cell).strip():
                continue
            column = self.header[index] if index < len(self.header) else ""
            if not column:
                error = InvalidValueError("cell_without_column", value=cell)
                self.problems.add(number, str(index + 1), error)
            elif column in COLUMNS:
                named_cells[column] = cell
        return named_cells

    def _parse_values(self, row: Row, cells: Mapping[str, object]) -> None:
        level = LEVELS[row.kind]
        for column, cell in cells.items():
            with self.problems.collect(row.number, column):
                text = convert_cell(cell)
                if column == "parent_code" and level.parent_kind:
                    row.parent_code = parse_code(text)
                elif column in level.attributes:
                    row.values[level.attributes[column]] = PARSERS[column](text)
                else:
                    raise InvalidValueError("column_inapplicable", value=row.kind)

    def _parse_price(self, row: Row, price_cell: object, currency_cell: object) -> None:
        currency = NO_CURRENCY
        with self.problems.collect(row.number, "currency"):
            if currency_cell:
                currency = row.values["currency"] = parse_currency(convert_cell(currency_cell))
        if currency_cell and "currency" not in row.values:
            return
        with self.problems.collect(row.number, "price"):
            if price_cell is not None:
                # A numeric cell has one value, however the spreadsheet displays it.
                separator = self.separator if isinstance(price_cell, str) else "point"
                row.values["price_minor"] = parse_price(
                    convert_cell(price_cell), currency, separator
                )
            elif currency_cell:
                raise InvalidValueError("price_required")
        if row.values.get("price_minor") and currency == NO_CURRENCY:
            self.problems.add(row.number, "currency", InvalidValueError("currency_required"))


def pop_required(cells: dict[str, object], column: str) -> object:
    if column not in cells:
        raise InvalidValueError("value_required")
    return cells.pop(column)
