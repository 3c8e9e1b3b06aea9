from contextlib import contextmanager
from contextvars import ContextVar

import httpx
from sqlalchemy import event

from tests.support.clients import parse_response

recorded_statements = ContextVar("recorded_statements")


def record_statement(_connection, _cursor, statement, *_arguments):
    recorded_statements.get([]).append(statement)


@contextmanager
def record_statements(server):
    """Collect the current task's SQL, and none from the sweeps that run beside it."""
    engine, statements = server.context.engine.sync_engine, []
    token = recorded_statements.set(statements)
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
        recorded_statements.reset(token)


async def count_queries(user, path):
    """Return the number of SQL statements that a GET runs, and its JSON."""
    # This transport runs the request in the current task.
    transport = httpx.ASGITransport(user.server.app)
    headers = {"Authorization": f"Bearer {user.token}"}
    async with httpx.AsyncClient(transport=transport, base_url=user.server.url) as client:
        with record_statements(user.server) as statements:
            body = parse_response(await client.get(path, headers=headers))
    return len(statements), body
