"""`murmo reports`: lists and resolves the reports that users filed."""

from functools import partial
from typing import Annotated
from uuid import UUID

import typer

from murmo.commands.operations import print_record, run_operation
from murmo.core.context import get_system_time
from murmo.messages.models import Message
from murmo.moderation import operations
from murmo.profiles.models import Profile

app = typer.Typer(help="List and resolve the reports that users filed.", no_args_is_help=True)


def describe_user(account_id: UUID, profile: Profile | None) -> str:
    return f"@{profile.handle} ({account_id})" if profile else f"no profile ({account_id})"


def describe_message(message: Message) -> str:
    if message.deleted_at is not None:
        return "(deleted by its sender)"
    return message.content or f"({message.kind} message without words)"


@app.command("list")
def list_reports(
    include_resolved: Annotated[bool, typer.Option("--all", help="Also resolved ones.")] = False,
    limit: Annotated[int, typer.Option(min=1)] = 50,
) -> None:
    """List open reports, newest first."""
    listings = run_operation(
        partial(operations.list_reports, include_resolved=include_resolved, limit=limit)
    )
    for listing in listings:
        report, message = listing.report, listing.message
        print_record(
            {
                "Report": report.id,
                "Created": report.created_at.replace(microsecond=0),
                "Resolved": report.resolved_at and report.resolved_at.replace(microsecond=0),
                "Reporter": describe_user(report.reporter_id, listing.reporter),
                "Reported": describe_user(report.reported_id, listing.reported),
                "Reason": report.reason,
                "Comment": report.comment,
                "Message": describe_message(message) if message else None,
                "In English": message.english_translation if message else None,
                "Audio file": message.audio_key if message else None,
            }
        )
    if not listings:
        typer.echo("No reports.")


@app.command("resolve")
def resolve_report(report_id: UUID) -> None:
    """Remove a report from the open list."""
    run_operation(partial(operations.resolve_report, report_id=report_id, now=get_system_time()))
    typer.echo(f"Resolved report {report_id}.")
