from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from itertools import groupby, islice

from sqlalchemy import insert, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from sqlalchemy.orm.exc import StaleDataError

from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.importing.layout import LEVELS
from mudarraj.backoffice.importing.plan import LevelPlan, Values, plan_import
from mudarraj.backoffice.importing.rows import Problems, Row, RowParser
from mudarraj.backoffice.importing.table import read_table
from mudarraj.backoffice.prices import DecimalSeparator
from mudarraj.backoffice.values import InvalidValueError
from mudarraj.catalogue.search import refresh_search_text
from mudarraj.catalogue.version import change_version
from mudarraj.core.database import Database

BATCH_SIZE = 5000


@dataclass
class ImportReport:
    problems: Problems = field(default_factory=Problems)
    ignored_columns: list[str] = field(default_factory=list)
    plans: Mapping[str, LevelPlan] = field(default_factory=dict)
    is_applied: bool = False


def import_catalogue(
    database: Database,
    editor: Editor,
    content: bytes,
    file_name: str,
    *,
    is_dry_run: bool,
    separator: DecimalSeparator | None = None,
) -> ImportReport:
    """Apply the whole file, or none of it. Only the final step holds the write lock."""
    report = ImportReport()
    with report.problems.collect(None, None):
        rows = parse_file(content, file_name, separator, report)
        report.plans = database.read(plan_import, rows, report.problems)
    report.problems.items.sort(key=lambda problem: problem.row_number or 0)
    if not (is_dry_run or report.problems.count):
        try:
            database.write(apply_plans, editor, report.plans)
            report.is_applied = True
        except (IntegrityError, StaleDataError):
            report.problems.add(None, None, InvalidValueError("concurrent_change"))
    return report


def parse_file(
    content: bytes, file_name: str, separator: DecimalSeparator | None, report: ImportReport
) -> dict[str, list[Row]]:
    table = read_table(content, file_name)
    report.ignored_columns = table.list_ignored_columns()
    parser = RowParser(table.header, separator, report.problems)
    rows = defaultdict(list)
    for number, cells in table.rows:
        if row := parser.parse_row(number, cells):
            rows[row.kind].append(row)
    if not (rows or report.problems.count):
        raise InvalidValueError("no_rows")
    return rows


def apply_plans(session: Session, editor: Editor, plans: Mapping[str, LevelPlan]) -> None:
    for kind, plan in plans.items():
        model = LEVELS[kind].model
        for batch in split_batches(plan.inserts):
            session.connection().execute(insert(model), batch)
        for batch in split_batches(plan.updates):
            session.execute(update(model), batch)
    if plans["major"].updates or plans["course"].inserts or plans["course"].updates:
        refresh_search_text(session)
    # The inserts bypass the session's listeners, which otherwise expire the cached catalogue.
    change_version(session)
    changed_count = sum(len(plan.inserts) + len(plan.updates) for plan in plans.values())
    record_change(session, editor, "imported", "catalogue", str(changed_count))


def split_batches(rows: list[Values]) -> Iterator[list[Values]]:
    """Yield rows that have the same keys, which one statement can write."""
    for _, group in groupby(sorted(rows, key=tuple), key=tuple):
        while batch := list(islice(group, BATCH_SIZE)):
            yield batch
