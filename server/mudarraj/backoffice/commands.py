from pathlib import Path
from typing import Annotated

import typer

from mudarraj.backoffice.administrators import add_administrator, remove_administrator
from mudarraj.backoffice.audit import Editor
from mudarraj.backoffice.i18n import describe_error, translate
from mudarraj.backoffice.importing.service import ImportReport, import_catalogue
from mudarraj.backoffice.importing.table import MAX_FILE_SIZE
from mudarraj.backoffice.importing.workbook import build_template
from mudarraj.backoffice.prices import DecimalSeparator
from mudarraj.backoffice.values import InvalidValueError, parse_email
from mudarraj.backoffice.vouchers import issue_audited_vouchers
from mudarraj.core.commands import open_context
from mudarraj.payments.money import parse_amount

app = typer.Typer()


def parse_email_argument(text: str) -> str:
    try:
        return parse_email(text)
    except InvalidValueError as error:
        raise typer.BadParameter(describe_error(error)) from None


EmailArgument = Annotated[str, typer.Argument(callback=parse_email_argument)]


@app.command("create-administrator")
def grant_backoffice_access(invocation: typer.Context, email: EmailArgument) -> None:
    """Let an e-mail address sign in to the back office."""
    context = open_context(invocation)
    context.database.write(add_administrator, Editor(None, context.clock.now()), email)
    typer.echo(f"{email} can sign in at /admin.")


@app.command("remove-administrator")
def revoke_backoffice_access(invocation: typer.Context, email: EmailArgument) -> None:
    """End an administrator's access and sessions."""
    context = open_context(invocation)
    context.database.write(remove_administrator, Editor(None, context.clock.now()), email)
    typer.echo(f"{email} is no longer an administrator.")


@app.command("issue-vouchers")
def print_new_vouchers(
    invocation: typer.Context,
    amount: Annotated[str, typer.Argument(help="Value of each voucher, such as 12.500.")],
    currency: Annotated[str, typer.Argument(help="ISO 4217 code, such as JOD.")],
    count: Annotated[int, typer.Option(help="Number of vouchers.")] = 1,
) -> None:
    """Issue prepaid vouchers and print one code a line. The codes cannot be shown again."""
    currency = currency.upper()
    amount_minor = parse_amount(amount, currency)
    context = open_context(invocation)
    editor, secret_key = Editor(None, context.clock.now()), context.settings.secret_key
    codes = context.database.write(
        issue_audited_vouchers, editor, secret_key, amount_minor, currency, count
    )
    typer.echo("\n".join(codes))


@app.command("write-import-template")
def write_import_template(path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write an XLSX file with the columns of import-catalogue and example rows."""
    try:
        with path.open("xb") as file:
            file.write(build_template())
    except OSError as error:
        raise typer.BadParameter(f"{path}: {error.strerror}") from None


@app.command("import-catalogue")
def import_catalogue_file(
    invocation: typer.Context,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[bool, typer.Option(help="Check the file and change nothing.")] = False,
    decimal_separator: Annotated[
        DecimalSeparator | None, typer.Option(help="How to read a price such as 12,500.")
    ] = None,
) -> None:
    """Create or update catalogue entries, by code, from XLSX or UTF-8 CSV. All or nothing."""
    context = open_context(invocation)
    with path.open("rb") as file:
        content = file.read(MAX_FILE_SIZE + 1)
    editor = Editor(None, context.clock.now())
    report = import_catalogue(
        context.database,
        editor,
        content,
        path.name,
        is_dry_run=dry_run,
        separator=decimal_separator,
    )
    print_report(report)
    raise typer.Exit(1 if report.problems.count else 0)


def print_report(report: ImportReport) -> None:
    if report.ignored_columns:
        typer.echo(f"Ignored columns: {', '.join(report.ignored_columns)}", err=True)
    for problem in report.problems.items:
        location = f"Row {problem.row_number}, column {problem.column}: " if problem.column else ""
        typer.echo(location + describe_error(problem.error), err=True)
    if report.problems.count:
        typer.echo(f"Nothing was imported. Problems: {report.problems.count}.", err=True)
        return
    for kind, plan in report.plans.items():
        typer.echo(
            f"{translate(f'{kind}.plural')}: {len(plan.inserts)} new, "
            f"{len(plan.updates)} updated, {plan.unchanged_count} unchanged"
        )
    typer.echo("Imported." if report.is_applied else "Dry run: nothing was changed.")
