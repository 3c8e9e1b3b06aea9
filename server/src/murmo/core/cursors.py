"""Opaque cursors for lists that are ordered by a timestamp and an id."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from murmo.core.errors import InvalidInputError

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class Cursor(NamedTuple):
    timestamp: datetime
    id: UUID


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> Cursor:
    try:
        microseconds, row_id = cursor.split("_")
        return Cursor(EPOCH + int(microseconds) * MICROSECOND, UUID(row_id))
    except (ValueError, OverflowError) as error:
        raise InvalidInputError("cursor: must be the nextCursor of an earlier page") from error
