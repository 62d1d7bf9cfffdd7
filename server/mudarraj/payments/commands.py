from typing import Annotated

import typer

from mudarraj.core.commands import open_context
from mudarraj.payments.money import parse_amount
from mudarraj.payments.vouchers import issue_vouchers

app = typer.Typer()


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
    secret_key, now = context.settings.secret_key, context.clock.now()
    codes = context.database.write(issue_vouchers, secret_key, amount_minor, currency, count, now)
    typer.echo("\n".join(codes))
