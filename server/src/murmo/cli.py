"""The `murmo` command."""

import typer


def main() -> None:
    # Engine processes import this module again when they start, and need none of the server.
    from murmo.commands import accounts, infer, models, reports, server

    app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
    app.add_typer(server.app)
    app.add_typer(models.app, name="models")
    app.add_typer(infer.app, name="infer")
    app.add_typer(accounts.app, name="accounts")
    app.add_typer(reports.app, name="reports")
    app()
