"""`murmo accounts`: lists, suspends and restores accounts."""

from functools import partial
from typing import Annotated

import typer

from murmo.commands.operations import print_record, run_operation
from murmo.core.context import get_system_time
from murmo.moderation import operations

app = typer.Typer(help="List, suspend and restore accounts.", no_args_is_help=True)

IDENTIFIER_ARGUMENT = typer.Argument(help="An account id, email address or handle.")


@app.command("list")
def list_accounts(
    identifier: Annotated[str | None, IDENTIFIER_ARGUMENT] = None,
    suspended: Annotated[bool, typer.Option("--suspended", help="Only suspended ones.")] = False,
    limit: Annotated[int, typer.Option(min=1)] = 50,
) -> None:
    """List accounts, newest first."""
    listings = run_operation(
        partial(
            operations.list_accounts, identifier=identifier, suspended_only=suspended, limit=limit
        )
    )
    for listing in listings:
        account, profile = listing.account, listing.profile
        print_record(
            {
                "Account": account.id,
                "Email": account.email,
                "Profile": f"@{profile.handle} ({profile.display_name})" if profile else None,
                "Created": account.created_at.replace(microsecond=0),
                "Suspended": account.suspended_at and account.suspended_at.replace(microsecond=0),
                "Open reports": listing.open_report_count,
            }
        )
    if not listings:
        typer.echo("No accounts.")


@app.command("suspend")
def suspend_account(identifier: Annotated[str, IDENTIFIER_ARGUMENT]) -> None:
    """Sign an account out on every device, and refuse its sign-ins."""
    account = run_operation(
        partial(operations.suspend_account, identifier=identifier, now=get_system_time())
    )
    typer.echo(f"Suspended account {account.id}.")


@app.command("restore")
def restore_account(identifier: Annotated[str, IDENTIFIER_ARGUMENT]) -> None:
    """Let a suspended account sign in again."""
    account = run_operation(partial(operations.restore_account, identifier=identifier))
    typer.echo(f"Restored account {account.id}.")
